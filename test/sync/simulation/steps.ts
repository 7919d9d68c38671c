import fc from 'fast-check';

export const EDITABLE_FIELDS = ['notes', 'tagId', 'location'] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];

const NETWORK_FAULTS = [
  'none',
  'lost_request',
  'lost_response',
  'delayed_request',
  'delayed_response',
  'server_error',
  'gateway_error_after_commit',
  'captive_portal',
  'rate_limit',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

export type Action =
  | {kind: 'save'; photoCount: number}
  | {kind: 'edit'; recordIndex: number; field: EditableField}
  | {
      kind: 'delete' | 'add_photo' | 'remove_photo' | 'view_photo';
      recordIndex: number;
    }
  | {kind: 'sign_in'; accountIndex: number}
  | {kind: 'set_connected'; isConnected: boolean}
  /** Answers `successCount` requests, and applies `fault` to the next. */
  | {kind: 'exchange'; successCount: number; fault: NetworkFault}
  | {kind: 'advance_time' | 'jump_clock'; durationMs: number}
  | {kind: 'schedule_kill'; writeCount: number; timing: 'before' | 'after'}
  | {
      kind:
        | 'sync'
        | 'sign_out'
        | 'revoke_token'
        | 'relaunch'
        | 'deliver_delayed_request'
        | 'create_backup'
        | 'restore_backup';
    };

export interface Step {
  deviceIndex: number;
  action: Action;
}

export interface Sequence {
  /** The account that each device starts with; null for a guest. */
  initialAccountIndexes: (number | null)[];
  steps: Step[];
}

function createAction<Kind extends Action['kind']>(
  weight: number,
  kind: Kind,
  fields: Record<string, fc.Arbitrary<unknown>> = {},
): fc.WeightedArbitrary<Action> {
  const arbitrary = fc.record(
    {kind: fc.constant(kind), ...fields},
    {noNullPrototype: true},
  );
  return {weight, arbitrary: arbitrary as fc.Arbitrary<Action>};
}

// Most steps address one account and few records, so that the devices conflict.
const accountIndex = fc.constantFrom(0, 0, 0, 1);
const recordIndex = fc.constantFrom(0, 0, 0, 1, 2);

const commonActions = [
  createAction(8, 'save', {photoCount: fc.nat(2)}),
  createAction(18, 'edit', {
    recordIndex,
    field: fc.constantFrom(...EDITABLE_FIELDS),
  }),
  createAction(3, 'delete', {recordIndex}),
  createAction(4, 'add_photo', {recordIndex}),
  createAction(4, 'remove_photo', {recordIndex}),
  createAction(2, 'view_photo', {recordIndex}),
  createAction(24, 'exchange', {
    successCount: fc.nat(3),
    fault: fc.constantFrom(...NETWORK_FAULTS),
  }),
  createAction(14, 'sync'),
  createAction(3, 'deliver_delayed_request'),
  createAction(4, 'sign_in', {accountIndex}),
  createAction(1, 'sign_out'),
  createAction(1, 'revoke_token'),
  createAction(4, 'set_connected', {
    isConnected: fc.constantFrom(true, true, false),
  }),
  createAction(3, 'advance_time', {
    durationMs: fc.constantFrom(30_000, 600_000),
  }),
  createAction(2, 'jump_clock', {
    durationMs: fc.constantFrom(-400 * 86_400_000, -3_600_000, 5 * 86_400_000),
  }),
  createAction(5, 'schedule_kill', {
    writeCount: fc.nat(6),
    timing: fc.constantFrom('before', 'after'),
  }),
  createAction(1, 'relaunch'),
];

function createSteps(maxLength: number): fc.Arbitrary<Step[]> {
  return fc.array(
    fc.record(
      {deviceIndex: fc.nat(1), action: fc.oneof(...commonActions)},
      {noNullPrototype: true},
    ),
    {maxLength, size: 'max'},
  );
}

/** The steps between the backup and each restore are the ones that the server loses. */
const stepsWithRestores = fc
  .tuple(
    createSteps(25),
    createSteps(25),
    fc.array(createSteps(25), {minLength: 1, maxLength: 2}),
  )
  .map(([backedUpSteps, lostSteps, stepsAfterRestores]): Step[] => [
    ...backedUpSteps,
    {deviceIndex: 0, action: {kind: 'create_backup'}},
    ...lostSteps,
    ...stepsAfterRestores.flatMap((steps): Step[] => [
      {deviceIndex: 0, action: {kind: 'restore_backup'}},
      {
        deviceIndex: steps.length % 2,
        action: {kind: 'sign_in', accountIndex: 0},
      },
      ...steps,
    ]),
  ]);

/** Gives both devices a record to change from the first random step on. */
const INITIAL_STEPS: Step[] = [
  {deviceIndex: 0, action: {kind: 'save', photoCount: 0}},
  {deviceIndex: 0, action: {kind: 'sync'}},
  {deviceIndex: 1, action: {kind: 'sync'}},
];

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.noBias(
  fc.record(
    {
      initialAccountIndexes: fc.array(fc.constantFrom(0, 0, 0, 0, 1, null), {
        minLength: 2,
        maxLength: 2,
      }),
      steps: fc
        .oneof(
          {weight: 4, arbitrary: createSteps(60)},
          {weight: 1, arbitrary: stepsWithRestores},
        )
        .map(steps => [...INITIAL_STEPS, ...steps]),
    },
    {noNullPrototype: true},
  ),
);
