import {fillFromNest, fillFromTrack} from '../../models/form-nest-links';
import {
  createEditFormValues,
  createFormValues,
  type FormValues,
  parseFormValues,
} from '../../models/form-values';
import {buildNestHistories} from '../../models/nest-history';
import {canWriteObservationType} from '../../models/roles';
import type {ObservationsState, UnfinishedForm} from '../../stores/store-types';
import type {RuntimeContextValue} from '../app-context';
import type {ObservationFormParams} from '../navigation-types';

type OpenFormResult =
  | {success: true; values: FormValues; isRestored: boolean}
  | {success: false; reason: 'missing' | 'unreadable' | 'forbidden'};

function restoreForm(form: UnfinishedForm | null): OpenFormResult {
  const values = parseFormValues(form?.values);
  return values
    ? {success: true, values, isRestored: true}
    : {success: false, reason: form ? 'unreadable' : 'missing'};
}

function fillFromSource(
  values: FormValues,
  sourceId: string,
  {observationsById, observationList}: ObservationsState,
): FormValues {
  const source = observationsById.get(sourceId);
  if (source?.type === 'track' && values.type === 'nest') {
    return fillFromTrack(values, source);
  }
  const history = buildNestHistories(observationList).get(sourceId);
  return history ? fillFromNest(values, history) : values;
}

/** Resolves the route's parameters to the form's initial values. */
export function openForm(
  params: ObservationFormParams,
  {dependencies, stores}: RuntimeContextValue,
): OpenFormResult {
  const {unfinishedForm, findForm} = stores.unfinishedForm.getState();
  const observations = stores.observations.getState();
  const role = stores.session.getState().account?.user.role ?? null;
  const nowMs = dependencies.clock.getTimeMs();
  const authorizeForm = (values: FormValues): OpenFormResult =>
    canWriteObservationType(role, values.type)
      ? {success: true, values, isRestored: false}
      : {success: false, reason: 'forbidden'};

  switch (params.mode) {
    case 'restore':
      return restoreForm(unfinishedForm);
    case 'create': {
      const values = createFormValues(
        dependencies.crypto.randomUUID(),
        params.type,
        nowMs,
      );
      const sourceId = params.sourceObservationId;
      return authorizeForm(
        sourceId ? fillFromSource(values, sourceId, observations) : values,
      );
    }
    case 'edit': {
      // An unfinished edit is resumed, because a new one would overwrite it.
      const storedForm = findForm(params.observationId);
      const observation = observations.observationsById.get(
        params.observationId,
      );
      return storedForm || !observation
        ? restoreForm(storedForm)
        : authorizeForm(createEditFormValues(observation, nowMs));
    }
  }
}
