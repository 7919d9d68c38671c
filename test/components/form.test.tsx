import {fireEvent, screen, within} from '@testing-library/react-native';
import * as wordmarkBarModule from '../../components/generic/WordmarkBar';
import * as inputBoxModule from '../../components/generic/InputBox';
import * as labeledFieldModule from '../../components/generic/LabeledField';
import * as buttonModule from '../../components/generic/Button';
import {
  enterText,
  pressControl,
  renderApp,
  runAndFlush,
} from '../support/render-app';
import {
  confirmPicker,
  CURRENT_TIME,
  emitFix,
  GPS_COORDINATES,
  listRecords,
  navigateToForm,
  openNewForm,
} from './form-driver';

const NEST_ID = '5b0c1a0e-7c55-4c0b-9a43-0d6f3b1f7a11';
const NEST = {
  id: NEST_ID,
  type: 'nest',
  speciesCode: 'Ei',
  observedAt: '2026-11-01T06:00:00-10:00',
  location: GPS_COORDINATES,
  details: {status: 'intact', laidOn: '2026-11-01', markerCode: 'A7'},
} as const;

afterEach(() => jest.restoreAllMocks());

describe('fields', () => {
  test('shows a number error on blur, keeps the text and offers the conversion', async () => {
    await openNewForm('live');
    await enterText('Shell length', '1,2 m');
    expect(screen.queryByText('Enter this in cm.')).toBeNull();
    await runAndFlush(() =>
      fireEvent(screen.getByLabelText('Shell length'), 'blur'),
    );
    expect(screen.getByText('Enter this in cm.')).toBeVisible();
    expect(screen.getByLabelText('Shell length')).toHaveDisplayValue('1,2 m');
    await pressControl('Use 120 cm');
    expect(screen.getByLabelText('Shell length')).toHaveDisplayValue('120');
  });

  test('with location denied, opens the settings and corrects swapped coordinates', async () => {
    const app = await openNewForm('emergence');
    const openAppSettings = jest.spyOn(
      app.dependencies.systemUi,
      'openAppSettings',
    );
    await runAndFlush(() =>
      app.dependencies.locationProvider.emitError('permission_denied'),
    );
    await pressControl('Open phone settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);

    await pressControl('Type coordinates');
    await enterText('Latitude and longitude', '-149.8295, -17.5388');
    await pressControl('Save');
    expect(screen.getByText(/seem to be swapped/)).toBeVisible();
    await pressControl(/^Use 17.53880°\sSouth, 149.82950°\sWest/);
    await pressControl('Save');
    expect(listRecords(app)).toMatchObject([
      {
        location: {latitude: -17.5388, longitude: -149.8295},
        locAccuracyM: null,
      },
    ]);
  });

  test('shows advice for a stranded, injured or dead turtle, and the history of a known tag', async () => {
    await openNewForm('live', {
      observations: [
        {
          type: 'live',
          observedAt: '2024-12-30T12:00:00Z',
          details: {behaviour: 'nesting', tagId: 'PF2041', ccl_cm: 80},
        },
      ],
    });
    await pressControl('Stranded', 'radio');
    await pressControl('Fishing line', 'checkbox');
    expect(screen.getByText(/Do not push it back/)).toBeVisible();
    expect(screen.getByText(/never pull on a line/)).toBeVisible();
    await pressControl('Dead', 'radio');
    expect(screen.getByText(/^Do not/)).toHaveTextContent(
      /touch, move or bury/,
    );

    await enterText('Tags', 'pf 2041');
    await enterText('Shell length', '84,5');
    expect(screen.getByText(/4\.5\scm/)).toBeVisible();
  });

  test('derives both percentages as counts change, and saves conflicting counts', async () => {
    const app = await openNewForm('excavation', {role: 'scientist'});
    await emitFix(app);
    expect(screen.getByTestId('hatchingSuccessPct')).toHaveTextContent(/—/);
    await enterText('Hatched shells', '22');
    await pressControl('Hatched shells: add one');
    await enterText('Unhatched, no embryo', '57');
    expect(screen.getByTestId('hatchingSuccessPct')).toHaveTextContent(/28\.8/);
    await enterText('Live in nest', '24');
    expect(screen.getByTestId('emergenceSuccessPct')).toHaveTextContent(/—/);
    expect(
      screen.getByText('More hatchlings than hatched shells'),
    ).toBeVisible();
    await pressControl('Save');
    expect(listRecords(app)).toMatchObject([
      {
        details: {
          hatchedShells: 23,
          liveInNest: 24,
          pippedDead: 0,
          depredatedEggs: null,
        },
      },
    ]);
  });

  test('refuses an excavation form to a citizen', async () => {
    await renderApp({role: 'citizen'});
    await navigateToForm({mode: 'create', type: 'excavation'});
    expect(screen.getByText(/Only validated scientists/)).toBeVisible();
  });
});

describe('render counts', () => {
  test.each([
    ['excavation', 'Hatched shells', {InputBox: 1, LabeledField: 0}],
    ['live', 'Notes', {InputBox: 1, LabeledField: 1}],
  ] as const)(
    'a keystroke in the %s form renders only %s',
    async (type, label, expectedCounts) => {
      const spies = {
        InputBox: jest.spyOn(inputBoxModule, 'InputBox'),
        LabeledField: jest.spyOn(labeledFieldModule, 'LabeledField'),
        Button: jest.spyOn(buttonModule, 'Button'),
        WordmarkBar: jest.spyOn(wordmarkBarModule, 'WordmarkBar'),
      };
      const app = await openNewForm(type, {
        role: 'scientist',
        observations: [NEST],
      });
      await emitFix(app);
      await enterText(label, '8');
      Object.values(spies).forEach(spy => spy.mockClear());

      await enterText(label, '80');
      const renderCounts = Object.fromEntries(
        Object.entries(spies).map(([name, spy]) => [
          name,
          spy.mock.calls.length,
        ]),
      );
      expect(renderCounts).toEqual({
        ...expectedCounts,
        Button: 0,
        WordmarkBar: 0,
      });
      expect(spies.InputBox.mock.calls[0][0]).toMatchObject({
        label,
        value: '80',
      });
    },
  );
});

describe('species order', () => {
  const getFirstSpecies = () =>
    within(screen.getByLabelText('Species')).getAllByRole('radio')[0];

  test('follows a late fix, and ignores a tap that was aimed at the previous order', async () => {
    const app = await openNewForm('live');
    expect(getFirstSpecies()).toHaveTextContent('Flatback');
    app.dependencies.clock.advanceTime(3000);
    await emitFix(app);
    expect(getFirstSpecies()).toHaveTextContent('Green turtle');
    await pressControl('Green turtle', 'radio');
    expect(getFirstSpecies()).not.toBeChecked();
    await runAndFlush(() => app.dependencies.clock.advanceTime(1000));
    await pressControl('Green turtle', 'radio');
    expect(getFirstSpecies()).toBeChecked();
  });

  test('stays fixed once a touch has started', async () => {
    const app = await openNewForm('live');
    await runAndFlush(() => fireEvent(getFirstSpecies(), 'pressIn'));
    await emitFix(app);
    expect(getFirstSpecies()).toHaveTextContent('Flatback');
  });
});

describe('nest follow-up', () => {
  test('a nested track leads to a prefilled nest, and is linked to it', async () => {
    const app = await openNewForm('track');
    await emitFix(app);
    await pressControl(/^Date,/);
    await confirmPicker('2026-12-20');
    for (const option of ['Asymmetric', 'Nested', 'Hawksbill']) {
      await pressControl(option, 'radio');
    }
    await pressControl('Save');
    await pressControl('Log the nest');
    await pressControl('Intact', 'radio');
    await pressControl('Save');
    const [nest, track] = listRecords(app);
    expect(nest).toMatchObject({
      type: 'nest',
      speciesCode: 'Ei',
      location: GPS_COORDINATES,
      nestId: null,
      details: {laidOn: '2026-12-20'},
    });
    expect(track.nestId).toBe(nest.id);
  });

  test('offers a nearby nest, whose link can be removed and added again', async () => {
    const app = await openNewForm('emergence', {observations: [NEST]});
    await emitFix(app);
    await pressControl('Link');
    await pressControl('Remove the link to this nest');
    expect(screen.queryByText('Linked to')).toBeNull();
    await pressControl('Link');
    await pressControl('Save');
    expect(listRecords(app)[0]).toMatchObject({
      type: 'emergence',
      nestId: NEST_ID,
      speciesCode: 'Ei',
    });
  });

  test('an excavation started from a nest needs no GPS fix and has its incubationDays', async () => {
    const app = await renderApp({
      role: 'scientist',
      time: CURRENT_TIME,
      isOnline: false,
      observations: [
        NEST,
        {
          type: 'emergence',
          details: {},
          nestId: NEST_ID,
          observedAt: '2026-12-26T21:00:00-10:00',
        },
      ],
    });
    await navigateToForm({
      mode: 'create',
      type: 'excavation',
      sourceObservationId: NEST_ID,
    });
    expect(app.dependencies.locationProvider.getWatcherCount()).toBe(0);
    await pressControl('Save');
    expect(listRecords(app)[0]).toMatchObject({
      nestId: NEST_ID,
      location: GPS_COORDINATES,
      details: {incubationDays: 55},
    });
  });
});
