import {homedir} from 'node:os';
import path from 'node:path';

/** Expands a leading `~`, which a shell leaves in `--option=~/file` and in a settings file. */
export function resolveUserPath(text: string, baseDirectory = ''): string {
  return path.resolve(baseDirectory, text.replace(/^~(?=[/\\]|$)/, homedir));
}
