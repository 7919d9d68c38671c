import axios from 'axios';
import {get, set} from 'idb-keyval';
import {createRoot} from 'react-dom/client';
import {createStore} from 'zustand/vanilla';
import App from '../App';
import {createBrowserDependencies} from './browser-dependencies';
import {
  createDeviceControlsStore,
  DEFAULT_DEVICE_CONTROLS,
} from './device-controls';
import {createBrowserFakeAdapter} from './fake-api/browser-adapter';
import {
  fetchPreviewJson,
  PREVIEW_ROUTES,
  type PreviewConfig,
} from './preview-routes';
import {seedDevice} from './seed/seed-device';
import type {DeviceSeed} from './seed/seed-types';
import {openDeviceDatabase} from './stand-ins/device-database';
import {simulateFontScale} from './stand-ins/font-scale';

const IS_SEEDED_KEY = 'isSeeded';

async function startApp(container: Element): Promise<void> {
  const controls = createDeviceControlsStore();
  const {backend} = controls.getState();
  const device = {
    config: await fetchPreviewJson<PreviewConfig>(PREVIEW_ROUTES.config),
    database: openDeviceDatabase(backend),
    backendAdapter:
      backend === 'fake'
        ? await createBrowserFakeAdapter()
        : axios.getAdapter('xhr'),
  };

  if (!(await get(IS_SEEDED_KEY, device.database.metadata))) {
    const seedControls = createStore(() => DEFAULT_DEVICE_CONTROLS);
    await seedDevice(
      createBrowserDependencies({...device, controls: seedControls}),
      seedControls,
      await fetchPreviewJson<DeviceSeed>(PREVIEW_ROUTES.seed),
    );
    await set(IS_SEEDED_KEY, true, device.database.metadata);
  }

  simulateFontScale(controls);
  createRoot(container).render(
    <App dependencies={createBrowserDependencies({...device, controls})} />,
  );
}

const rootElement = document.getElementById('root') ?? document.body;
startApp(rootElement).catch(error => {
  rootElement.textContent = `The preview failed to start: ${error}`;
  reportError(error);
});
