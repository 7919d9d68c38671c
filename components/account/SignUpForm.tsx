import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  type Credentials,
  type ScientistRequestBody,
  scientistRequestBodySchema,
  signUpBodySchema,
} from '../../models/account';
import {Column} from '../../stylesheets/layout';
import {useSession} from '../app-context';
import {Button} from '../generic/Button';
import {Checkbox} from '../generic/Checkbox';
import {Notice} from '../generic/Notice';
import {useToast} from '../generic/Toast';
import {
  EmailField,
  PasswordField,
  ScientistFields,
  SubmitButton,
} from './account-fields';
import type {SignInStepProps} from './sign-in-steps';
import {useAccountForm} from './use-account-form';

type SignUpSchema = z.ZodType<{
  credentials: Credentials;
  request?: ScientistRequestBody;
}>;

const credentialsSchema = z.object(
  signUpBodySchema.omit({language: true}).shape,
);
const citizenSchema: SignUpSchema = credentialsSchema.transform(
  credentials => ({credentials}),
);
const scientistSchema: SignUpSchema = credentialsSchema
  .extend(scientistRequestBodySchema.shape)
  .transform(({email, password, ...request}) => ({
    credentials: {email, password},
    request,
  }));

export function SignUpForm({
  email,
  onChangeStep,
  onSignedIn,
}: SignInStepProps): ReactElement {
  const {t} = useTranslation();
  const {account, signUp, requestScientistRole} = useSession(state => state);
  const [isScientist, setIsScientist] = useState(false);
  const [hasRequestFailed, setHasRequestFailed] = useState(false);
  const showToast = useToast();
  const form = useAccountForm({
    schema: isScientist ? scientistSchema : citizenSchema,
    initialValues: {email, password: '', institution: '', justification: ''},
    onSubmit: async ({credentials, request}) => {
      if (!account) {
        await signUp(credentials);
      }
      if (request) {
        await requestScientistRole(request).catch(error => {
          setHasRequestFailed(true);
          throw error;
        });
      }
      onSignedIn(credentials.email);
      if (request) {
        showToast(t('account.scientist.sent'));
      }
    },
  });
  // The account exists and only the request remains, so a retry sends that alone.
  if (account && hasRequestFailed) {
    return (
      <>
        <Notice
          severity="success"
          message={t('account.scientist.accountCreated')}
        />
        <ScientistFields form={form} />
        <SubmitButton form={form} label={t('account.scientist.send')} />
      </>
    );
  }
  return (
    <>
      <EmailField form={form} />
      <PasswordField isNew form={form} label={t('account.password')} />
      <Checkbox
        label={t('account.scientist.checkbox')}
        isChecked={isScientist}
        onChange={setIsScientist}
      />
      {isScientist && <ScientistFields form={form} />}
      <Column $gap={10}>
        <SubmitButton form={form} label={t('account.signUp')} />
        <Button
          variant="text"
          label={t('account.haveAccount')}
          onPress={() => onChangeStep('signIn', form.bindField('email').value)}
        />
      </Column>
    </>
  );
}
