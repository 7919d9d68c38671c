import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldDescriptor} from '../../models/fields';
import {
  chooseTypedCoordinates,
  removeCoordinatesFromText,
  setFieldInput,
} from '../../models/form-edits';
import type {FormError} from '../../models/form-fields';
import type {FormValues} from '../../models/form-values';
import {Button} from '../generic/Button';
import {ChipGrid} from '../generic/grids';
import {useToast} from '../generic/Toast';
import {useCoordinateFormatter} from '../map/use-coordinate-formatter';
import {useFormActions} from './form-context';
import {COORDINATE_DECIMAL_COUNT} from './LocationSummary';
import {useNumberText} from './use-number-text';

interface Fix {
  label: string;
  /** Confirms a change that is outside the viewport. */
  toastMessage?: string;
  applyFix(values: FormValues): FormValues;
}

/** A button for each way to resolve `error` with one tap. */
export function ErrorFixes({
  error,
  field,
}: {
  error: FormError;
  field?: FieldDescriptor;
}): ReactElement | null {
  const {t} = useTranslation();
  const {updateValues} = useFormActions();
  const {formatQuantity} = useNumberText(field);
  const formatCoordinates = useCoordinateFormatter();
  const showToast = useToast();
  const fixes: Fix[] = [];

  if (error.code === 'invalid_coordinates' && error.cause.suggestion) {
    const {suggestion} = error.cause;
    fixes.push({
      label: t('form.fixes.useValue', {
        value: formatCoordinates(suggestion, COORDINATE_DECIMAL_COUNT),
      }),
      applyFix: values => chooseTypedCoordinates(values, suggestion),
    });
  } else if (field && error.code === 'coordinates_in_text') {
    const {coordinates} = error.match;
    const removeMatch = (values: FormValues): FormValues =>
      removeCoordinatesFromText(values, field, error.match);
    if (coordinates) {
      fixes.push({
        label: t('form.fixes.moveCoordinates'),
        toastMessage: t('form.fixes.coordinatesMoved', {
          coordinates: formatCoordinates(coordinates, COORDINATE_DECIMAL_COUNT),
        }),
        applyFix: values =>
          chooseTypedCoordinates(removeMatch(values), coordinates),
      });
    }
    fixes.push({
      label: t('form.fixes.removeCoordinates'),
      applyFix: removeMatch,
    });
  } else if (field && 'suggestions' in error) {
    for (const suggestion of error.suggestions) {
      fixes.push({
        label: t('form.fixes.useValue', {value: formatQuantity(suggestion)}),
        applyFix: values => setFieldInput(values, field, suggestion),
      });
    }
  }

  if (fixes.length === 0) {
    return null;
  }
  return (
    <ChipGrid>
      {fixes.map(({label, toastMessage, applyFix}) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          onPress={() => {
            updateValues(applyFix);
            if (toastMessage) {
              showToast(toastMessage);
            }
          }}
        />
      ))}
    </ChipGrid>
  );
}
