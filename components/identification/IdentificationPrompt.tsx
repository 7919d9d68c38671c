import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel, Row} from '../../stylesheets/layout';
import {SectionTitle} from '../../stylesheets/typography';
import {FlexButton} from '../generic/FlexButton';
import {ICON_BY_TYPE} from '../generic/type-icons';
import type {IdentificationSubject} from './IdentificationModal';

export function IdentificationPrompt({
  onStart,
}: {
  onStart(subject: IdentificationSubject): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel $gap={8}>
      <SectionTitle>{t('identification.title')}</SectionTitle>
      <Row $gap={8} $wrap>
        <FlexButton
          icon={ICON_BY_TYPE.live}
          label={t('identification.subjects.turtle')}
          onPress={() => onStart('turtle')}
        />
        <FlexButton
          variant="secondary"
          icon={ICON_BY_TYPE.track}
          label={t('identification.subjects.track')}
          onPress={() => onStart('track')}
        />
      </Row>
    </Panel>
  );
}
