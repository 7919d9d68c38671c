import {Fragment, type ReactElement, useState} from 'react';
import {getCalendarDate} from '../../models/calendar-date';
import {getDetailValue, getFields} from '../../models/fields';
import {
  isFixLaterThanObservation,
  isLocationEmpty,
} from '../../models/form-autofill';
import {NOTES_FIELD} from '../../models/form-fields';
import {getFormLocation} from '../../models/form-values';
import {computeRegionCode} from '../../models/region';
import {useObservations} from '../app-context';
import {DateTimeField} from './DateTimeField';
import {DescriptorField} from './DescriptorField';
import {ScrollRequestContext} from './FieldContainer';
import {FieldNotice} from './FieldNotice';
import {type FormState, useFormState} from './form-context';
import {LinkedNest} from './LinkedNest';
import {LocationField} from './LocationField';
import {PhotosField} from './PhotosField';
import {SpeciesField} from './SpeciesField';

/** Requests the first error at each submission, and a photo's date question after the import. */
function useScrollRequest({
  values,
  errors,
  submitCount,
  photoImport,
}: FormState): {
  fieldName?: string;
} {
  const hasQuestion = values.unconfirmedDate !== null && !photoImport.isBusy;
  const [request, setRequest] = useState<{
    submitCount: number;
    hasQuestion: boolean;
    fieldName?: string;
  }>({
    submitCount,
    hasQuestion,
  });
  if (request.submitCount !== submitCount) {
    setRequest({submitCount, hasQuestion, fieldName: Object.keys(errors)[0]});
  } else if (request.hasQuestion !== hasQuestion) {
    setRequest({
      submitCount,
      hasQuestion,
      fieldName: hasQuestion ? 'observedAt' : undefined,
    });
  }
  return request;
}

/** Passes each memoized field its slice of the form's state. */
export function FormFields(): ReactElement {
  const state = useFormState();
  const {values, errors, photoImport} = state;
  const location = getFormLocation(values);
  const savedRegionCode = useObservations(
    ({observationsById}) => observationsById.get(values.id)?.regionCode ?? null,
  );
  const speciesField = (
    <SpeciesField
      speciesCode={values.speciesCode}
      regionCode={
        location ? computeRegionCode(location.coordinates) : savedRegionCode
      }
    />
  );
  // Without a turtle in sight, the species is inferred from the other fields.
  const isSpeciesFirst = values.type === 'live';
  return (
    <ScrollRequestContext value={useScrollRequest(state)}>
      {values.nestId && <LinkedNest nestId={values.nestId} />}
      <PhotosField
        observationId={values.id}
        photos={values.photos}
        status={photoImport}
        isLocationEmpty={isLocationEmpty(values)}
        error={errors.photos}
      />
      <DateTimeField
        observedAt={values.observedAt}
        dateSource={values.dateSource}
        unconfirmedDate={values.unconfirmedDate}
        error={errors.observedAt}
      />
      <LocationField
        location={location}
        coordinateText={values.coordinateText}
        isGpsRequested={values.isGpsRequested}
        hasCiphertext={values.initialInput?.location === null}
        isFixLate={isFixLaterThanObservation(values)}
        photoCount={values.photos.length}
        error={errors.location}
      />
      {isSpeciesFirst && speciesField}
      {getFields(values.type).map(field => (
        <Fragment key={field.name}>
          <DescriptorField
            field={field}
            input={getDetailValue(values.details, field)}
            observedOn={getCalendarDate(values.observedAt)}
            error={errors[field.name]}
          />
          <FieldNotice fieldName={field.name} values={values} />
        </Fragment>
      ))}
      {!isSpeciesFirst && speciesField}
      <DescriptorField
        field={NOTES_FIELD}
        input={values.notes}
        observedOn={getCalendarDate(values.observedAt)}
        error={errors.notes}
      />
    </ScrollRequestContext>
  );
}
