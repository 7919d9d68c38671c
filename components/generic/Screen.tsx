import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {PageLayout, type PageLayoutProps} from './PageLayout';
import {SyncButton} from './SyncButton';

/**
 * A page of the navigator. Unless `startAction` and `endAction` are given, its
 * header has Back (outside the tabs) and the sync action.
 */
export function Screen(props: PageLayoutProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <PageLayout
      hasTabBar={hasTabBar}
      startAction={
        !hasTabBar && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )
      }
      endAction={<SyncButton />}
      {...props}
    />
  );
}
