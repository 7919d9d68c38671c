import {ApiError} from './api-errors';
import {computeExcavationSuccess, SUCCESS_FIELD_NAMES} from './excavation';
import {getFields} from './fields';
import {MAX_CLOCK_SKEW_MS} from './limits';
import {findFieldsWithCoordinates} from './observation';
import type {
  ObservationPayload,
  ObservationUpdate,
  StoredObservation,
} from './observation-api';
import {createFieldError, rejectCoordinateFields} from './request-validation';
import {canWriteObservationType, type Role} from './roles';

const SCIENTIST_FIELD_NAMES = [
  ...getFields('excavation').map(field => field.name),
  ...SUCCESS_FIELD_NAMES,
];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function hasScientistField(value: unknown): boolean {
  return isObject(value) && SCIENTIST_FIELD_NAMES.some(name => name in value);
}

/** Takes the unvalidated body, because the 403 precedes any 422. */
export function assertRoleCanWrite(role: Role, body: unknown): void {
  if (
    !canWriteObservationType(role, 'excavation') &&
    isObject(body) &&
    (body.type === 'excavation' ||
      hasScientistField(body) ||
      hasScientistField(body.details))
  ) {
    throw new ApiError(
      'scientist_required',
      'Writing excavation fields requires the role scientist',
    );
  }
}

/**
 * Applies the rules that the schema cannot express to a parsed payload, and
 * returns it with the percentages of an excavation recomputed.
 */
export function acceptObservation(
  payload: ObservationPayload,
  nowMs: number,
): ObservationPayload {
  rejectCoordinateFields(findFieldsWithCoordinates(payload));
  if (Date.parse(payload.observedAt) > nowMs + MAX_CLOCK_SKEW_MS) {
    throw createFieldError('observed_in_future', {
      observedAt: `must be at most ${MAX_CLOCK_SKEW_MS / 3_600_000} hours ahead of the server's clock`,
    });
  }
  if (payload.type !== 'excavation') {
    return payload;
  }
  return {
    ...payload,
    details: {...payload.details, ...computeExcavationSuccess(payload.details)},
  };
}

export function assertIdMatchesPath(bodyId: string, pathId: string): void {
  if (bodyId !== pathId) {
    throw createFieldError('validation_failed', {
      id: 'must equal the id in the path',
    });
  }
}

/** Checks a PUT against the record that it replaces. */
export function assertCanReplace(
  role: Role,
  observation: StoredObservation,
  baseRevision: ObservationUpdate['baseRevision'],
): void {
  assertRoleCanWrite(role, observation);
  if (baseRevision !== undefined && baseRevision !== observation.revision) {
    throw new ApiError(
      'revision_conflict',
      `baseRevision differs from the stored revision ${observation.revision}`,
      {observation},
    );
  }
}
