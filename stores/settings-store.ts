import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {LANGUAGES, selectLanguage} from '../models/language';
import {regionCodeSchema} from '../models/region';
import type {ServiceDependencies} from '../services/dependencies';
import {
  readDocuments,
  writeDocuments,
} from '../services/document-storage-service';
import {createTaskQueue} from '../services/task-queue';
import type {Settings, SettingsState} from './store-types';

const SETTINGS_KEY = 'settings';

const settingsSchema: z.ZodType<Settings> = z.object({
  language: z.enum(LANGUAGES),
  homeRegion: regionCodeSchema.nullable(),
  hasCompletedOnboarding: z.boolean(),
  isNightMode: z.boolean(),
});

export async function createSettingsStore({
  keyValueStorage,
  localeProvider,
}: ServiceDependencies): Promise<StoreApi<SettingsState>> {
  const {documents} = await readDocuments(
    keyValueStorage,
    [SETTINGS_KEY],
    settingsSchema,
  );
  const enqueueTask = createTaskQueue();

  return createStore<SettingsState>((setState, getState) => ({
    language: selectLanguage(localeProvider.getLanguageCodes()),
    homeRegion: null,
    hasCompletedOnboarding: false,
    isNightMode: false,
    ...documents[0],
    updateSettings(changes) {
      setState(changes);
      // If storage is full, the settings still apply until the app exits.
      enqueueTask(() =>
        writeDocuments(keyValueStorage, {
          [SETTINGS_KEY]: settingsSchema.parse(getState()),
        }),
      ).catch(() => undefined);
    },
  }));
}
