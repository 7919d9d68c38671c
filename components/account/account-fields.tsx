import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_JUSTIFICATION_LENGTH,
  MIN_JUSTIFICATION_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../models/limits';
import {BodyText} from '../../stylesheets/typography';
import {Button} from '../generic/Button';
import {IconButton} from '../generic/IconButton';
import {Notice} from '../generic/Notice';
import {TextField} from '../generic/TextField';
import {DiscardGuard} from './DiscardGuard';
import type {AccountForm} from './use-account-form';

export function EmailField({form}: {form: AccountForm<'email'>}): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() =>
        form.passwordInputRef.current
          ? form.passwordInputRef.current.focus()
          : form.submitForm()
      }
      {...form.bindField('email')}
    />
  );
}

interface PasswordFieldProps {
  form: AccountForm<'password'>;
  label: string;
  isNew?: boolean;
}

export function PasswordField({
  form,
  label,
  isNew = false,
}: PasswordFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      ref={form.passwordInputRef}
      label={label}
      hint={
        isNew
          ? t('account.passwordHint', {min: MIN_PASSWORD_LENGTH})
          : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={isNew ? undefined : form.submitForm}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="textMuted"
          label={
            isVisible ? t('account.hidePassword') : t('account.showPassword')
          }
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...form.bindField('password')}
    />
  );
}

export function ScientistFields({
  form,
}: {
  form: AccountForm<'institution' | 'justification'>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <DiscardGuard
        form={form}
        isChanged={form.isFieldChanged('justification')}
      />
      <BodyText>{t('account.scientist.intro')}</BodyText>
      <TextField
        label={t('account.scientist.institution')}
        autoComplete="organization"
        {...form.bindField('institution')}
      />
      <TextField
        multiline
        label={t('account.scientist.justification')}
        hint={t('account.scientist.justificationHint', {
          min: MIN_JUSTIFICATION_LENGTH,
          max: MAX_JUSTIFICATION_LENGTH,
        })}
        {...form.bindField('justification')}
      />
    </>
  );
}

/** The submit button, below the reason why the last submission failed. */
export function SubmitButton({
  form,
  label,
}: {
  form: AccountForm<never>;
  label: string;
}): ReactElement {
  return (
    <>
      {form.errorMessage ? (
        <Notice severity="error" message={form.errorMessage} />
      ) : null}
      <Button label={label} isBusy={form.isBusy} onPress={form.submitForm} />
    </>
  );
}
