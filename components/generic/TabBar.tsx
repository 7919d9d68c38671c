import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {CaptionText} from '../../stylesheets/typography';
import type {TabParamList} from '../navigation-types';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';
import {ICON_BY_TYPE} from './type-icons';

const ICON_BY_TAB: Record<keyof TabParamList, IconComponent> = {
  Home: House,
  Observations: NotebookText,
  Species: ICON_BY_TYPE.live,
  Settings,
};

/** The largest text scale at which every label fits a quarter of 320 dp. */
const MAX_LABEL_SCALE = 1.15;

const Bar = styled.View<{$insetBottom: number}>`
  flex-direction: row;
  padding-bottom: ${({$insetBottom}) => $insetBottom}px;
  background-color: ${({theme}) => theme.colors.brand};
`;

const Tab = styled(Touchable)<{$isSelected: boolean}>`
  flex: 1;
  align-items: center;
  gap: 1px;
  padding: 8px 0px 4px;
  border-bottom-width: 3px;
  border-bottom-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'onBrand' : 'brand']};
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'brandSelected' : 'brand']};
`;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Bar role="tablist" $insetBottom={insets.bottom}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        return (
          <Tab
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            $isSelected={isSelected}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}>
            <Icon icon={ICON_BY_TAB[name]} color="onBrand" size={24} />
            <CaptionText
              $color="onBrand"
              $font="semiBold"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(`common.tabs.${name}`)}
            </CaptionText>
          </Tab>
        );
      })}
    </Bar>
  );
}
