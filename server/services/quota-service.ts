import {ApiError} from '../../models/api-errors';
import type {WriteContext} from '../context';
import type {Change} from '../repositories/observation-repository';
import {advanceOwnerCounters} from '../repositories/owner-repository';

const MIB = 1024 * 1024;

/** What each observation id, deleted or not, counts against the storage limit. */
export const RECORD_BYTE_COUNT = 2048;

/**
 * Allocates the owner's next change, and charges `byteCountDelta` to their
 * storage. A change that adds no bytes is never refused. Must run inside a write.
 */
export function allocateChange(
  {database, settings}: WriteContext,
  ownerId: Buffer,
  byteCountDelta: number,
  limitMib = settings.STORAGE_LIMIT_MIB,
): Change {
  const {changeNumber, storedByteCount} = advanceOwnerCounters(
    database,
    ownerId,
    byteCountDelta,
  );
  if (byteCountDelta > 0 && storedByteCount > limitMib * MIB) {
    throw new ApiError(
      'quota_exceeded',
      `The account's storage would exceed the limit of ${limitMib} MiB`,
    );
  }
  return {ownerId, changeNumber};
}
