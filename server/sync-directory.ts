import {open} from 'node:fs/promises';

/** A new directory entry is durable only after an fsync of the directory. */
export async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
