import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {scientistRequestBodySchema} from '../../models/account';
import {useSession} from '../app-context';
import {Screen} from '../generic/Screen';
import {useToast} from '../generic/Toast';
import type {ScreenProps} from '../navigation-types';
import {ScientistFields, SubmitButton} from './account-fields';
import {useAccountForm} from './use-account-form';

export function ScientistRequestScreen({
  navigation,
}: ScreenProps<'ScientistRequest'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const requestScientistRole = useSession(state => state.requestScientistRole);
  const previousRequest = useSession(state => state.account?.scientistRequest);
  const form = useAccountForm({
    schema: scientistRequestBodySchema,
    initialValues: {
      institution: previousRequest?.institution ?? '',
      justification: previousRequest?.justification ?? '',
    },
    onSubmit: async body => {
      await requestScientistRole(body);
      showToast(t('account.scientist.sent'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  return (
    <Screen
      title={t('account.scientist.title')}
      footer={<SubmitButton form={form} label={t('account.scientist.send')} />}>
      <ScientistFields form={form} />
    </Screen>
  );
}
