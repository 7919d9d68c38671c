import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../stylesheets/layout';
import {PageTitle} from '../../stylesheets/typography';
import {useDependencies, useStores} from '../app-context';
import {EmptyState} from '../generic/EmptyState';
import {Icon} from '../generic/Icon';
import {NightModeButton} from '../generic/NightModeButton';
import {Notice} from '../generic/Notice';
import {Screen} from '../generic/Screen';
import {ICON_BY_TYPE} from '../generic/type-icons';
import type {ScreenProps} from '../navigation-types';
import {FormFields} from './FormFields';
import {FormFooter} from './FormFooter';
import {FormProvider} from './FormProvider';
import {openForm} from './open-form';

export function ObservationFormScreen({
  route,
  navigation,
}: ScreenProps<'ObservationForm'>): ReactElement {
  const {t} = useTranslation();
  const dependencies = useDependencies();
  const stores = useStores();
  const [result] = useState(() =>
    openForm(route.params, {dependencies, stores}),
  );
  if (!result.success) {
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={t('form.unavailable.title')}
          message={t(`form.unavailable.${result.reason}`)}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }

  const {values, isRestored} = result;
  return (
    <FormProvider initialValues={values} isRestored={isRestored}>
      <Screen endAction={<NightModeButton />} footer={<FormFooter />}>
        <Row $gap={10}>
          <Icon icon={ICON_BY_TYPE[values.type]} size={28} />
          <PageTitle>{t(`fields.types.${values.type}`)}</PageTitle>
        </Row>
        {isRestored && <Notice icon={RotateCcw} message={t('form.restored')} />}
        <FormFields />
      </Screen>
    </FormProvider>
  );
}
