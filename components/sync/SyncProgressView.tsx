import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {SyncProgress} from '../../models/sync-progress';
import {Column, Row} from '../../stylesheets/layout';
import {BodyText, PageTitle, RowTitle} from '../../stylesheets/typography';
import {PulsingLogo} from '../onboarding/PulsingLogo';

const STEPS: readonly SyncProgress['step'][] = [
  'account',
  'records',
  'download',
  'photos',
];

const StepBar = styled.View<{$isReached: boolean}>`
  width: 44px;
  height: 5px;
  border-radius: 3px;
  background-color: ${({theme, $isReached}) => theme.colors[$isReached ? 'primary' : 'surface']};
`;

export function SyncProgressView({
  progress,
}: {
  progress: SyncProgress;
}): ReactElement {
  const {t} = useTranslation();
  const {step, completedCount, totalCount} = progress;
  const stepIndex = STEPS.indexOf(step);
  return (
    <Column $gap={12} $align="center">
      <PulsingLogo size={180} />
      <PageTitle $align="center">{t('sync.running.title')}</PageTitle>
      <Row $gap={6}>
        {STEPS.map((name, index) => (
          <StepBar key={name} $isReached={index <= stepIndex} />
        ))}
      </Row>
      <Column>
        <BodyText $align="center">
          {t('sync.running.step', {
            stepNumber: stepIndex + 1,
            stepCount: STEPS.length,
          })}
        </BodyText>
        <RowTitle aria-live="polite" $align="center">
          {t(`sync.steps.${step}`)}
        </RowTitle>
        <BodyText $align="center">
          {totalCount
            ? t('sync.running.count', {completedCount, totalCount})
            : ' '}
        </BodyText>
      </Column>
    </Column>
  );
}
