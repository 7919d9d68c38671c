import type {PhotoReference} from '../../models/observation';
import type {ServiceDependencies} from '../../services/dependencies';
import {
  createThumbnail,
  getPhotoFileName,
} from '../../services/photo-file-service';
import {createAppStores} from '../../stores/create-app-stores';
import type {DeviceControlsStore} from '../device-controls';
import {
  drawScene,
  type PhotoScene,
  SCENE_HEIGHT_PX,
  SCENE_WIDTH_PX,
} from './photo-scenes';
import type {DeviceSeed} from './seed-types';

async function rasterizeScene(scene: PhotoScene): Promise<Blob> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(drawScene(scene))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.convertToBlob({type: 'image/jpeg'});
}

async function createPhoto(
  dependencies: ServiceDependencies,
  scene: PhotoScene,
): Promise<PhotoReference> {
  const id = dependencies.crypto.randomUUID();
  const jpeg = await rasterizeScene(scene);
  await dependencies.fileSystem.writePhotoFile(
    getPhotoFileName(id, 'full'),
    new Uint8Array(await jpeg.arrayBuffer()),
  );
  await createThumbnail(dependencies, id);
  return {id, width: SCENE_WIDTH_PX, height: SCENE_HEIGHT_PX};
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
        await signIn(session.credentials);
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
