import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Row} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';

const Container = styled(Row)`
  padding: 24px;
`;

/** Shown while records are still being read from storage. */
export function LoadingIndicator(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Container role="status" $gap={10} $justify="center">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <BodyText $color="textMuted">{t('observations.loading')}</BodyText>
    </Container>
  );
}
