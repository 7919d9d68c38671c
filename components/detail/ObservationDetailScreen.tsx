import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../stylesheets/layout';
import {useObservations} from '../app-context';
import {FlexButton} from '../generic/FlexButton';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../navigation-types';
import {DetailPage} from './DetailPage';
import {Pager} from './Pager';
import {PagerControls} from './PagerControls';

function renderPage(observationId: string): ReactElement {
  return <DetailPage key={observationId} observationId={observationId} />;
}

export function ObservationDetailScreen({
  navigation,
  route,
}: ScreenProps<'ObservationDetail'>): ReactElement {
  const {t} = useTranslation();
  const {observationId, observationIds} = route.params;
  const isAvailable = useObservations(state =>
    state.observationsById.has(observationId),
  );
  const index = useMemo(
    () => observationIds?.indexOf(observationId) ?? -1,
    [observationId, observationIds],
  );
  const hasPager =
    observationIds !== undefined && observationIds.length > 1 && index >= 0;

  function selectIndex(selectedIndex: number): void {
    if (selectedIndex !== index) {
      navigation.setParams({observationId: observationIds?.[selectedIndex]});
    }
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <Row $gap={8} $justify="center" $wrap>
          {hasPager && (
            <PagerControls
              index={index}
              pageCount={observationIds.length}
              previousLabel={t('detail.previous')}
              nextLabel={t('detail.next')}
              onChangeIndex={selectIndex}
            />
          )}
          <FlexButton
            icon={Pencil}
            label={t('common.edit')}
            isDisabled={!isAvailable}
            onPress={() =>
              navigation.navigate('ObservationForm', {
                mode: 'edit',
                observationId,
              })
            }
          />
        </Row>
      }>
      {hasPager ? (
        <Pager
          pageIds={observationIds}
          index={index}
          onChangeIndex={selectIndex}
          renderPage={renderPage}
        />
      ) : (
        renderPage(observationId)
      )}
    </Screen>
  );
}
