import type {Credentials, ScientistRequest, User} from '../../models/account';
import type {StoredObservation, Tombstone} from '../../models/observation-api';
import type {ReceivedMail} from '../mail-inbox';

export interface FakeRecord {
  item: StoredObservation | Tombstone;
  changeNumber: number;
  photoBytesByRemoteKey: Map<string, Uint8Array<ArrayBuffer>>;
}

export interface FakeAccount extends Credentials {
  user: User;
  tokens: Set<string>;
  resetCode: {code: string; expiresAtMs: number} | null;
  /** In order of change. */
  recordsById: Map<string, FakeRecord>;
  changeCount: number;
}

/** Everything that the fake API stores. It supports `structuredClone`. */
export interface FakeApiState {
  accounts: FakeAccount[];
  scientistRequests: ScientistRequest[];
  mails: ReceivedMail[];
}

export function createEmptyState(): FakeApiState {
  return {accounts: [], scientistRequests: [], mails: []};
}

export function findAccount(
  state: FakeApiState,
  email: string,
): FakeAccount | undefined {
  return state.accounts.find(account => account.email === email);
}

export function storeMail(
  state: FakeApiState,
  mail: Pick<ReceivedMail, 'to' | 'subject' | 'text'>,
): void {
  state.mails.push({
    ...mail,
    from: 'Fake API',
    receivedAt: new Date().toISOString(),
  });
}

/** Stores `item` at the end of the change order, and drops the photos that it does not list. */
export function storeRecord(
  account: FakeAccount,
  item: FakeRecord['item'],
): FakeRecord {
  const listedKeys = item.deleted
    ? []
    : item.photos.map(photo => photo.remoteKey);
  const storedPhotos =
    account.recordsById.get(item.id)?.photoBytesByRemoteKey ?? [];
  const record = {
    item,
    changeNumber: ++account.changeCount,
    photoBytesByRemoteKey: new Map(
      [...storedPhotos].filter(([key]) => listedKeys.includes(key)),
    ),
  };
  account.recordsById.delete(item.id);
  account.recordsById.set(item.id, record);
  return record;
}
