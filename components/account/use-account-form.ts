import {useFormik} from 'formik';
import type {TFunction} from 'i18next';
import {type RefObject, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {z} from 'zod';
import {RESET_CODE_LENGTH} from '../../models/limits';
import {useAsyncAction} from '../generic/use-async-action';

/** The props that connect a `TextField` to a form. */
export interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

interface AccountFormOptions<FieldName extends string, Body> {
  /** The schema with which the server validates the same request. */
  schema: z.ZodType<Body>;
  initialValues: Partial<Record<FieldName, string>>;
  onSubmit(body: Body): Promise<void>;
}

export interface AccountForm<FieldName extends string> {
  bindField(name: FieldName): FieldBinding;
  /** Lets the e-mail field pass the focus on. */
  passwordInputRef: RefObject<TextInput | null>;
  isFieldChanged(name: FieldName): boolean;
  submitForm(): void;
  isBusy: boolean;
  /** As `isBusy`, but current between renders too. */
  isRequestPendingRef: RefObject<boolean>;
  /** Why the request failed. */
  errorMessage: string | undefined;
}

function describeIssue(t: TFunction, issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'too_small':
      return t('account.validation.tooShort', {min: issue.minimum});
    case 'too_big':
      return t('account.validation.tooLong', {max: issue.maximum});
    default:
      return issue.path[0] === 'code'
        ? t('account.validation.code', {length: RESET_CODE_LENGTH})
        : t('account.validation.email');
  }
}

/** A form of text fields whose errors show from the first submission on. */
export function useAccountForm<FieldName extends string, Body>({
  schema,
  initialValues,
  onSubmit,
}: AccountFormOptions<FieldName, Body>): AccountForm<FieldName> {
  const {t} = useTranslation();
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const passwordInputRef = useRef<TextInput>(null);
  const isRequestPendingRef = useRef(false);
  const formik = useFormik<Partial<Record<string, string>>>({
    initialValues,
    validate: values =>
      Object.fromEntries(
        schema.safeParse(values).error?.issues.map(issue => {
          const name = String(issue.path[0]);
          return [
            name,
            values[name]?.trim()
              ? describeIssue(t, issue)
              : t('account.validation.required'),
          ];
        }) ?? [],
      ),
    async onSubmit(values) {
      isRequestPendingRef.current = true;
      await runAction(() => onSubmit(schema.parse(values)));
      isRequestPendingRef.current = false;
    },
  });
  return {
    bindField: name => ({
      value: formik.values[name] ?? '',
      error: formik.submitCount > 0 ? formik.errors[name] : undefined,
      onChangeText: text => formik.setFieldValue(name, text),
    }),
    passwordInputRef,
    isFieldChanged: name => formik.values[name] !== formik.initialValues[name],
    submitForm: () => {
      if (!formik.isSubmitting) {
        formik.submitForm();
      }
    },
    isBusy,
    isRequestPendingRef,
    errorMessage,
  };
}
