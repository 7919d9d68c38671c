import {createContext, type Context, useContext} from 'react';
import type {FormErrors} from '../../models/form-validation';
import type {FormValues} from '../../models/form-values';
import type {PhotoSource} from '../../services/dependencies';

export type UpdateValues = (update: (values: FormValues) => FormValues) => void;

export type PhotoFailure =
  | {code: 'permission_denied' | 'unavailable'; source: PhotoSource}
  | {code: 'unreadable' | 'storage_failed' | 'over_limit'; count: number};

export interface PhotoImportStatus {
  /** True from the opening of the picker until the last photo is attached. */
  isBusy: boolean;
  pendingCount: number;
  failures: PhotoFailure[];
  /** Where the latest attached photo came from. */
  lastSource: PhotoSource | null;
}

/** Changes with every keystroke: a consumer passes slices of it to memoized components. */
export interface FormState {
  values: FormValues;
  /** The errors to show, which excludes those of input that may be incomplete. */
  errors: FormErrors;
  submitCount: number;
  photoImport: PhotoImportStatus;
  isSaving: boolean;
  /** True when another device has deleted the edited record, so that Save creates a new one. */
  isRecordDeleted: boolean;
  saveErrorMessage: string | undefined;
}

/** Keeps its identity for the lifetime of the form. */
export interface FormActions {
  getValues(): FormValues;
  updateValues: UpdateValues;
  /** The errors of a touched field are shown before the first submission. */
  setFieldTouched(fieldName: string, isTouched: boolean): void;
  addPhotos(source: PhotoSource): void;
  requestSave(): void;
}

export const FormStateContext = createContext<FormState | null>(null);
export const FormActionsContext = createContext<FormActions | null>(null);

function useFormContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error('This component needs a FormProvider above it');
  }
  return value;
}

export function useFormState(): FormState {
  return useFormContext(FormStateContext);
}

export function useFormActions(): FormActions {
  return useFormContext(FormActionsContext);
}
