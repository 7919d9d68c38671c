import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loginBodySchema} from '../../models/account';
import {Column} from '../../stylesheets/layout';
import {useSession} from '../app-context';
import {Button} from '../generic/Button';
import {EmailField, PasswordField, SubmitButton} from './account-fields';
import type {SignInStepProps} from './sign-in-steps';
import {useAccountForm} from './use-account-form';

export function SignInForm({
  email,
  onChangeStep,
  onSignedIn,
}: SignInStepProps): ReactElement {
  const {t} = useTranslation();
  const signIn = useSession(state => state.signIn);
  const form = useAccountForm({
    schema: loginBodySchema,
    initialValues: {email, password: ''},
    onSubmit: async credentials => {
      await signIn(credentials);
      onSignedIn(credentials.email);
    },
  });
  const typedEmail = form.bindField('email').value;
  return (
    <>
      <EmailField form={form} />
      <PasswordField form={form} label={t('account.password')} />
      <Column $gap={10}>
        <SubmitButton form={form} label={t('account.signIn')} />
        <Button
          variant="secondary"
          label={t('account.signUp')}
          onPress={() => onChangeStep('signUp', typedEmail)}
        />
        <Button
          variant="text"
          label={t('account.forgotPassword')}
          onPress={() => onChangeStep('requestReset', typedEmail)}
        />
      </Column>
    </>
  );
}
