import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {resetConfirmationBodySchema} from '../../models/account';
import {RESET_CODE_LIFETIME_MINUTES} from '../../models/limits';
import {Column} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';
import {useSession} from '../app-context';
import {Button} from '../generic/Button';
import {TextField} from '../generic/TextField';
import {PasswordField, SubmitButton} from './account-fields';
import type {SignInStepProps} from './sign-in-steps';
import {useAccountForm} from './use-account-form';

export function ResetConfirmationForm({
  email,
  onChangeStep,
  onSignedIn,
}: SignInStepProps): ReactElement {
  const {t} = useTranslation();
  const confirmPasswordReset = useSession(state => state.confirmPasswordReset);
  const form = useAccountForm({
    schema: resetConfirmationBodySchema,
    initialValues: {email, code: '', password: ''},
    onSubmit: async confirmation => {
      await confirmPasswordReset(confirmation);
      onSignedIn(email);
    },
  });
  return (
    <>
      <BodyText $align="center">
        {t('account.reset.codeSent', {
          email,
          minuteCount: RESET_CODE_LIFETIME_MINUTES,
        })}
      </BodyText>
      <TextField
        label={t('account.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.bindField('code')}
      />
      <PasswordField isNew form={form} label={t('account.newPassword')} />
      <Column $gap={10}>
        <SubmitButton form={form} label={t('account.reset.confirm')} />
        <Button
          variant="text"
          label={t('account.reset.resend')}
          onPress={() => onChangeStep('requestReset', email)}
        />
      </Column>
    </>
  );
}
