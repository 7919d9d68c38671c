import {SPECIES_BY_CODE} from '../../../models/species';
import {KNOWN_SPECIES_CODES} from '../../../models/species-codes';
import type {CatalogScreen, Tour} from '../tour';

const profileScreens = KNOWN_SPECIES_CODES.map(
  (speciesCode, index): CatalogScreen => ({
    name: `species-profile-${speciesCode}`,
    expectedKey: `species.profiles.${speciesCode}.diet`,
    async navigate(driver) {
      await driver.pressButtons(index === 0 ? 'common.close' : 'common.back');
      await driver.pressRecord(SPECIES_BY_CODE[speciesCode].scientificName);
    },
  }),
);

export const speciesTour: Tour = {
  name: 'species',
  appOptions: {homeRegion: 'S18W145', controls: {networkMode: 'offline'}},
  screens: [
    {
      name: 'species',
      expectedKey: 'species.list.regionalOrder',
      navigate: driver => driver.openTab('Species'),
    },
    {
      name: 'identify-shell',
      expectedKey: 'identification.questions.shell.title',
      navigate: driver => driver.pressButtons('identification.subjects.turtle'),
    },
    ...(['costals', 'prefrontals', 'shape'] as const).map(
      (questionId): CatalogScreen => ({
        name: `identify-${questionId}`,
        expectedKey: `identification.questions.${questionId}.title`,
        navigate: driver => driver.pressButtons('identification.notSure'),
      }),
    ),
    {
      name: 'identify-undetermined',
      expectedKey: 'identification.results.undetermined.title',
      navigate: driver => driver.pressButtons('identification.notSure'),
    },
    {
      name: 'identify-result',
      expectedKey: 'identification.results.exact.title',
      async navigate(driver) {
        await driver.pressButtons('common.back');
        await driver.pressRow('identification.traits.roundShell.title');
      },
    },
    {
      name: 'identify-track-invalid',
      expectedKey: 'form.errors.out_of_range',
      async navigate(driver) {
        await driver.pressButtons(
          'common.close',
          'identification.subjects.track',
        );
        await driver.page.getByRole('textbox').fill('9');
        await driver.selectOption('fields.options.pattern.asymmetric');
        await driver.pressButtons('identification.showSpecies');
      },
    },
    {
      name: 'identify-track-nearest',
      expectedKey: 'identification.results.nearest.title',
      async navigate(driver) {
        await driver.page.getByRole('textbox').fill('140');
        await driver.pressButtons('identification.showSpecies');
      },
    },
    ...profileScreens,
  ],
};
