import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {resetBodySchema} from '../../models/account';
import {Column} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';
import {useSession} from '../app-context';
import {Button} from '../generic/Button';
import {EmailField, SubmitButton} from './account-fields';
import type {SignInStepProps} from './sign-in-steps';
import {useAccountForm} from './use-account-form';

export function ResetRequestForm({
  email,
  onChangeStep,
}: SignInStepProps): ReactElement {
  const {t} = useTranslation();
  const requestPasswordReset = useSession(state => state.requestPasswordReset);
  const form = useAccountForm({
    schema: resetBodySchema,
    initialValues: {email},
    onSubmit: async body => {
      await requestPasswordReset(body.email);
      onChangeStep('confirmReset', body.email);
    },
  });
  return (
    <>
      <BodyText $align="center">{t('account.reset.intro')}</BodyText>
      <EmailField form={form} />
      <Column $gap={10}>
        <SubmitButton form={form} label={t('account.reset.sendCode')} />
        <Button
          variant="text"
          label={t('account.reset.backToSignIn')}
          onPress={() => onChangeStep('signIn', form.bindField('email').value)}
        />
      </Column>
    </>
  );
}
