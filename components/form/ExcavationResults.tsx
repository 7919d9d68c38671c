import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type ExcavationSuccess,
  SUCCESS_FIELD_NAMES,
} from '../../models/excavation';
import {FlexColumn, Row} from '../../stylesheets/layout';
import {CaptionText, DisplayText} from '../../stylesheets/typography';
import {Notice} from '../generic/Notice';
import {useFieldText} from '../generic/use-field-text';

export const ExcavationResults = memo(
  (success: Partial<ExcavationSuccess>): ReactElement => {
    const {getFieldLabel, formatPercentage} = useFieldText();
    return (
      <Row $gap={8} $align="flex-end">
        {SUCCESS_FIELD_NAMES.map(name => (
          <FlexColumn key={name} accessible testID={name}>
            <CaptionText $align="center">{getFieldLabel(name)}</CaptionText>
            <DisplayText $align="center">
              {formatPercentage(success[name] ?? null)}
            </DisplayText>
          </FlexColumn>
        ))}
      </Row>
    );
  },
);

export const CountConflictNotice = memo((): ReactElement => {
  const {t} = useTranslation();
  return (
    <Notice
      severity="warning"
      title={t('form.countConflict.title')}
      message={t('form.countConflict.message')}
    />
  );
});
