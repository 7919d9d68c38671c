/** Bundled by Metro and run by `check-runtime.ts`, which provides `scenario`. */
import {LANGUAGES} from '../../models/language';
import {readPhotoMetadata} from '../../services/photo-metadata-service';
import {createAppStores} from '../../stores/create-app-stores';
import {createI18n} from '../../translation';
import {getFormatters} from '../../translation/formatters';

async function runScenario({dependencies, photoBytes, observation}) {
  const metadata = await readPhotoMetadata(
    {readTemporaryFile: async () => Uint8Array.from(photoBytes)},
    'file:///photo.jpg',
  );

  const firstLaunch = await createAppStores(dependencies);
  await firstLaunch.observations.getState().saveObservation({
    ...JSON.parse(JSON.stringify(observation)),
    location: metadata.location,
    observedAt: metadata.takenAt,
  });
  firstLaunch.dispose();
  const secondLaunch = await createAppStores(dependencies);
  const [{location, observedAt}] =
    secondLaunch.observations.getState().observationList;
  secondLaunch.dispose();

  return JSON.stringify({
    location,
    dates: LANGUAGES.map(language =>
      getFormatters(language).formatDayAndMonth(observedAt),
    ),
    labels: LANGUAGES.map(language => createI18n(language).t('common.delete')),
    pluralSuffixesOfZero: ['en', 'fr'].map(language =>
      createI18n(language).services.pluralResolver.getSuffix(language, 0),
    ),
  });
}

globalThis.scenarioResult = runScenario(globalThis.scenario);
