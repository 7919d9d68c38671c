import Inbox from 'lucide-react-native/icons/inbox';
import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PendingRequest} from '../../models/account';
import {useSession} from '../app-context';
import {EmptyState} from '../generic/EmptyState';
import {LoadingIndicator} from '../generic/LoadingIndicator';
import {Notice} from '../generic/Notice';
import {Screen} from '../generic/Screen';
import {useAsyncAction} from '../generic/use-async-action';
import {RequestRow} from './RequestRow';

export function AdminRequestsScreen(): ReactElement {
  const {t} = useTranslation();
  const listPendingRequests = useSession(state => state.listPendingRequests);
  const [requests, setRequests] = useState<PendingRequest[]>();
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const loadRequests = useCallback(() => {
    runAction(() => listPendingRequests().then(setRequests));
  }, [listPendingRequests, runAction]);
  useEffect(loadRequests, [loadRequests]);
  return (
    <Screen title={t('admin.title')}>
      {isBusy && !requests && <LoadingIndicator label={t('admin.loading')} />}
      {errorMessage ? (
        <Notice
          severity="error"
          message={errorMessage}
          actions={[{label: t('common.retry'), onPress: loadRequests}]}
        />
      ) : null}
      {requests?.length === 0 && !errorMessage && (
        <EmptyState
          icon={Inbox}
          title={t('admin.empty.title')}
          message={t('admin.empty.message')}
          action={{
            label: t('admin.refresh'),
            variant: 'secondary',
            isBusy,
            onPress: loadRequests,
          }}
        />
      )}
      {requests?.map(request => (
        <RequestRow
          key={request.id}
          request={request}
          onDecided={() =>
            setRequests(current => current?.filter(({id}) => id !== request.id))
          }
        />
      ))}
    </Screen>
  );
}
