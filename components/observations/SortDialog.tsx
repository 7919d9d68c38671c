import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SORT_ORDERS, type SortOrder} from '../../models/observation-query';
import {Dialog} from '../generic/Dialog';
import {ListRow} from '../generic/ListRow';

interface SortDialogProps {
  sortOrder: SortOrder;
  onSelect(sortOrder: SortOrder): void;
  onClose(): void;
}

export function SortDialog({
  sortOrder,
  onSelect,
  onClose,
}: SortDialogProps): ReactElement {
  const {t} = useTranslation();
  const title = t('observations.sort.title');
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={[
        {label: t('common.cancel'), variant: 'text', onPress: onClose},
      ]}>
      <View role="radiogroup" aria-label={title}>
        {SORT_ORDERS.map(option => (
          <ListRow
            key={option}
            title={t(`observations.sort.orders.${option}`)}
            isSelected={option === sortOrder}
            onPress={() => {
              onSelect(option);
              onClose();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
