import {useFormik} from 'formik';
import {useCallback, useRef} from 'react';
import type {FormError} from '../../models/form-fields';
import {validateForm} from '../../models/form-validation';
import type {FormValues} from '../../models/form-values';
import {useDependencies} from '../app-context';
import type {FormActions, FormState, UpdateValues} from './form-context';

interface FormValuesControl
  extends
    Pick<FormState, 'values' | 'errors' | 'submitCount'>,
    Pick<FormActions, 'getValues' | 'updateValues' | 'setFieldTouched'> {
  isSubmitting: boolean;
  submitForm(): void;
}

/** Further typing cannot resolve these, so they are shown at once. */
const IMMEDIATE_ERROR_CODES: readonly FormError['code'][] = [
  'after_observation',
  'coordinates_in_text',
  'future_date',
  'too_long',
  'too_many_photos',
];

/** Holds the form's values, and calls `onSubmit` only with valid ones. */
export function useFormValues(
  initialValues: FormValues,
  onSubmit: (values: FormValues) => Promise<void>,
): FormValuesControl {
  const {clock} = useDependencies();
  const {
    values,
    touched,
    submitCount,
    isSubmitting,
    setValues,
    setFieldTouched,
    submitForm,
  } = useFormik({
    initialValues,
    // Formik validates asynchronously, so the errors to show are derived below,
    // in the same render as their values.
    validateOnChange: false,
    validateOnBlur: false,
    validate: submittedValues =>
      validateForm(submittedValues, clock.getTimeMs()),
    onSubmit,
  });

  // Formik passes the last rendered values to an updater, which would lose one of
  // two updates between renders, such as a keystroke and a GPS fix.
  const valuesRef = useRef(values);
  const getValues = useCallback(() => valuesRef.current, []);
  const updateValues = useCallback<UpdateValues>(
    update => {
      valuesRef.current = update(valuesRef.current);
      setValues(valuesRef.current);
    },
    [setValues],
  );

  const touchedByName: Partial<Record<string, unknown>> = touched;
  const errors = Object.fromEntries(
    Object.entries(validateForm(values, clock.getTimeMs())).filter(
      ([name, error]) =>
        submitCount > 0 ||
        touchedByName[name] ||
        (error && IMMEDIATE_ERROR_CODES.includes(error.code)),
    ),
  );
  return {
    values,
    errors,
    submitCount,
    isSubmitting,
    getValues,
    updateValues,
    setFieldTouched,
    submitForm,
  };
}
