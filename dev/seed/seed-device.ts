import {getErrorCode} from '../../models/app-error';
import type {PhotoReference} from '../../models/observation';
import type {ServiceDependencies} from '../../services/dependencies';
import {
  createThumbnail,
  getPhotoFileName,
} from '../../services/photo-file-service';
import {createAppStores} from '../../stores/create-app-stores';
import type {DeviceControlsStore} from '../device-controls';
import {encodeJpeg} from '../stand-ins/image-resizer';
import {drawScene, type PhotoScene} from './photo-scenes';
import type {DeviceSeed} from './seed-types';

async function createPhoto(
  dependencies: ServiceDependencies,
  scene: PhotoScene,
): Promise<PhotoReference> {
  const id = dependencies.crypto.randomUUID();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(drawScene(scene))}`;
  await image.decode();
  const jpeg = await encodeJpeg(image);
  await dependencies.fileSystem.writePhotoFile(
    getPhotoFileName(id, 'full'),
    new Uint8Array(await jpeg.arrayBuffer()),
  );
  await createThumbnail(dependencies, id);
  return {id, width: image.width, height: image.height};
}

/**
 * Logs the seed through the app's own stores, as a user would: only a record
 * saved on the device has a pin. `controls` is the store that `dependencies`
 * obey; it must not be the panel's, because seeding switches the network.
 */
export async function seedDevice(
  dependencies: ServiceDependencies,
  controls: DeviceControlsStore,
  seed: DeviceSeed,
): Promise<void> {
  const stores = await createAppStores(dependencies);
  const {signIn, signOut} = stores.session.getState();
  const {saveObservation} = stores.observations.getState();
  const {syncNow} = stores.sync.getState();
  try {
    stores.settings.getState().updateSettings(seed.settings);
    for (const session of seed.sessions) {
      controls.setState({networkMode: 'online'});
      if (session.credentials) {
        try {
          await signIn(session.credentials);
        } catch (error) {
          // A developer can delete a test login or change its password.
          if (getErrorCode(error) === 'invalid_credentials') {
            continue;
          }
          throw error;
        }
        await syncNow();
      }
      controls.setState({networkMode: 'offline'});
      for (const {photoScenes, ...observation} of session.observations) {
        const photos = await Promise.all(
          photoScenes.map(scene => createPhoto(dependencies, scene)),
        );
        await saveObservation({...observation, photos});
      }
      if (session.shouldSync) {
        controls.setState({networkMode: 'online'});
        await syncNow();
      }
      if (session.shouldSignOut) {
        await signOut();
      }
    }
  } finally {
    stores.dispose();
  }
}
