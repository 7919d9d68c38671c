import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {getCalendarDate} from '../../models/calendar-date';
import {computeExcavationSuccess} from '../../models/excavation';
import {parseExcavationCounts} from '../../models/form-validation';
import {getFormLocation} from '../../models/form-values';
import {Button} from '../generic/Button';
import {FieldError} from '../generic/FieldError';
import {ExcavationResults} from './ExcavationResults';
import {type FormState, useFormActions, useFormState} from './form-context';
import {NearbyNestOffer} from './NearbyNestOffer';

const SaveButton = memo(
  ({
    isSaving,
    isRecordDeleted,
    saveErrorMessage,
  }: Pick<
    FormState,
    'isSaving' | 'isRecordDeleted' | 'saveErrorMessage'
  >): ReactElement => {
    const {t} = useTranslation();
    const {requestSave} = useFormActions();
    return (
      <>
        <FieldError message={saveErrorMessage} />
        <Button
          label={isRecordDeleted ? t('form.saveAsNew') : t('common.save')}
          isBusy={isSaving}
          onPress={() => {
            Keyboard.dismiss();
            requestSave();
          }}
        />
      </>
    );
  },
);

/** What must stay visible at any scroll position. */
export function FormFooter(): ReactElement {
  const {values, isSaving, isRecordDeleted, saveErrorMessage} = useFormState();
  const location = getFormLocation(values);
  const counts = values.type === 'excavation' && parseExcavationCounts(values);
  return (
    <>
      {location && values.type !== 'nest' && (
        <NearbyNestOffer
          location={location}
          observedOn={getCalendarDate(values.observedAt)}
          linkedNestId={values.nestId}
        />
      )}
      {values.type === 'excavation' && (
        <ExcavationResults {...(counts && computeExcavationSuccess(counts))} />
      )}
      <SaveButton
        isSaving={isSaving}
        isRecordDeleted={isRecordDeleted}
        saveErrorMessage={saveErrorMessage}
      />
    </>
  );
}
