import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {ThemeProvider, useTheme} from 'styled-components/native';
import Wordmark from '../../assets/brand/wordmark.svg';
import {Row} from '../../stylesheets/layout';
import {createBrandTheme} from '../../stylesheets/themes';

interface WordmarkBarProps {
  /** One `IconButton` on each side: more do not fit beside the wordmark at 320 dp. */
  startAction?: ReactNode;
  endAction?: ReactNode;
}

const Bar = styled(Row)<{$insetTop: number}>`
  height: ${({$insetTop}) => $insetTop + 56}px;
  padding: ${({$insetTop}) => $insetTop}px 4px 0px;
  background-color: ${({theme}) => theme.colors.brand};
`;

const Side = styled(Row)`
  flex: 1;
`;

export function WordmarkBar({
  startAction,
  endAction,
}: WordmarkBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <ThemeProvider theme={createBrandTheme}>
      <Bar $insetTop={top}>
        <Side>{startAction}</Side>
        <View accessible role="img" aria-label={t('common.appName')}>
          <Wordmark width={150} height={34} color={colors.onBrand} />
        </View>
        <Side $justify="flex-end">{endAction}</Side>
      </Bar>
    </ThemeProvider>
  );
}
