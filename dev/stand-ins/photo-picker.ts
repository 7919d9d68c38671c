import type {PhotoPicker, PhotoSource} from '../../services/dependencies';
import type {DeviceControlsStore} from '../device-controls';

function selectFiles(
  source: PhotoSource,
  isMultiple: boolean,
): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  } else {
    input.multiple = isMultiple;
  }
  document.body.append(input);
  return new Promise(resolve => {
    const handleClose = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

export function createPhotoPicker(controls: DeviceControlsStore): PhotoPicker {
  return {
    async pickPhotos(source, selectionLimit) {
      if (controls.getState().photoPermission === 'denied') {
        return {status: 'permission_denied'};
      }
      const files = await selectFiles(source, selectionLimit !== 1);
      const uris = files
        .slice(0, selectionLimit)
        .map(file => URL.createObjectURL(file));
      const excessCount = files.length - uris.length;
      return uris.length > 0
        ? {status: 'picked', uris, excessCount, failedCount: 0}
        : {status: 'cancelled'};
    },
  };
}
