import {del, get, keys, set, type UseStore} from 'idb-keyval';
import type {FileSystem} from '../../services/dependencies';

/** Temporary files are object URLs: like a phone's cache, they may not survive a restart. */
export async function readTemporaryBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createFileSystem(photoStore: UseStore): FileSystem {
  const uriByFileName = new Map<string, string>();

  function revokePhotoUri(fileName: string): void {
    const uri = uriByFileName.get(fileName);
    if (uri) {
      URL.revokeObjectURL(uri);
      uriByFileName.delete(fileName);
    }
  }

  async function storePhoto(
    fileName: string,
    content: BlobPart,
  ): Promise<void> {
    await set(fileName, new Blob([content], {type: 'image/jpeg'}), photoStore);
    revokePhotoUri(fileName);
  }

  return {
    async readTemporaryFile(uri, byteCount) {
      const blob = await readTemporaryBlob(uri);
      return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
    },
    removeTemporaryFile: async uri => URL.revokeObjectURL(uri),
    async moveToPhotoDirectory(uri, fileName) {
      await storePhoto(fileName, await readTemporaryBlob(uri));
      URL.revokeObjectURL(uri);
    },
    writePhotoFile: (fileName, bytes) => storePhoto(fileName, bytes.slice()),
    listPhotoFiles: () => keys<string>(photoStore),
    async removePhotoFile(fileName) {
      await del(fileName, photoStore);
      revokePhotoUri(fileName);
    },
    async getPhotoUri(fileName) {
      const blob = await get<Blob>(fileName, photoStore);
      if (!blob) {
        return null;
      }
      const uri = uriByFileName.get(fileName) ?? URL.createObjectURL(blob);
      uriByFileName.set(fileName, uri);
      return uri;
    },
    async appendPhotoFile(formData, fieldName, fileName) {
      const blob = await get<Blob>(fileName, photoStore);
      if (!blob) {
        throw new Error(`Photo file "${fileName}" does not exist`);
      }
      formData.append(fieldName, blob, fileName);
    },
  };
}
