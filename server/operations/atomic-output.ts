import {randomUUID} from 'node:crypto';
import {
  accessSync,
  constants,
  createWriteStream,
  lstatSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {OperatorError} from '../operator-error';
import {syncDirectory} from '../sync-directory';

const PARTIAL_PREFIX = '.honulog-partial-';
const WRITE_BUFFER_BYTES = 4 * 1024 * 1024;
/** With O_DSYNC, no large final flush stalls the commits of a server on the same disk. */
const OUTPUT_FLAGS =
  constants.O_WRONLY +
  constants.O_CREAT +
  constants.O_EXCL +
  (constants.O_DSYNC ?? 0);
/** A mount point has the first, and a refused server start leaves the second. */
const IGNORED_ENTRY_NAMES = ['lost+found', 'server.lock'];

interface OutputFile {
  outputPath: string;
  /** Restricts the file to its owner from the moment it is created. */
  isPrivate: boolean;
  /** The command's inputs, which the output must not replace. */
  inputPaths: string[];
}

/** Removes `partialPath` if `operation` fails or the process exits during it. */
async function runWithRollback<Result>(
  partialPath: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const removePartialOutput = (): void =>
    rmSync(partialPath, {recursive: true, force: true});
  process.on('exit', removePartialOutput);
  try {
    return await operation();
  } catch (error) {
    removePartialOutput();
    throw error;
  } finally {
    process.off('exit', removePartialOutput);
  }
}

function assertReplaceable({outputPath, inputPaths}: OutputFile): void {
  const output = lstatSync(outputPath, {throwIfNoEntry: false, bigint: true});
  if (!output) {
    return;
  }
  if (!output.isFile()) {
    throw new OperatorError(`--output "${outputPath}" is not a regular file`);
  }
  for (const inputPath of inputPaths) {
    const input = statSync(inputPath, {throwIfNoEntry: false, bigint: true});
    if (input?.dev === output.dev && input.ino === output.ino) {
      throw new OperatorError(
        `--output "${outputPath}" is also an input; choose another path`,
      );
    }
  }
}

/** Creates or replaces `outputPath` only once all of `content` is on disk. */
export async function writeOutputFile(
  file: OutputFile,
  content: Iterable<string> | AsyncIterable<string | Buffer>,
): Promise<void> {
  assertReplaceable(file);
  const directory = path.dirname(file.outputPath);
  mkdirSync(directory, {recursive: true});
  // The error then names the directory, and not the partial file.
  accessSync(directory, constants.W_OK);
  const partialPath = path.join(directory, PARTIAL_PREFIX + randomUUID());
  // An asynchronous open could create the file after the rollback.
  const fd = openSync(
    partialPath,
    OUTPUT_FLAGS,
    file.isPrivate ? 0o600 : 0o666,
  );
  await runWithRollback(partialPath, async () => {
    await pipeline(
      content,
      createWriteStream(partialPath, {
        fd,
        flush: true,
        highWaterMark: WRITE_BUFFER_BYTES,
      }),
    );
    renameSync(partialPath, file.outputPath);
  });
}

async function syncDirectoryTree(directory: string): Promise<void> {
  for (const entry of readdirSync(directory, {withFileTypes: true})) {
    if (entry.isDirectory()) {
      await syncDirectoryTree(path.join(directory, entry.name));
    }
  }
  await syncDirectory(directory);
}

/** Moves subdirectories first, so that a database never appears without its photos. */
function moveEntries(sourceDirectory: string, targetDirectory: string): void {
  readdirSync(sourceDirectory, {withFileTypes: true})
    .sort((first, second) => Number(first.isFile()) - Number(second.isFile()))
    .forEach(({name}) =>
      renameSync(
        path.join(sourceDirectory, name),
        path.join(targetDirectory, name),
      ),
    );
}

/**
 * Fills a new or empty directory with all the files of `writeFiles`, or none.
 * They are staged inside it, because it can be a mount point.
 */
export async function writeOutputDirectory<Result>(
  outputDirectory: string,
  writeFiles: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const isCreated =
    mkdirSync(outputDirectory, {recursive: true, mode: 0o700}) !== undefined;
  const entryName = readdirSync(outputDirectory).find(
    name => !IGNORED_ENTRY_NAMES.includes(name),
  );
  if (entryName) {
    throw new OperatorError(
      `"${outputDirectory}" already contains "${entryName}", and is never overwritten; use a new or empty directory`,
    );
  }
  const stagingDirectory = mkdtempSync(
    path.join(outputDirectory, PARTIAL_PREFIX),
  );
  const result = await runWithRollback(
    isCreated ? outputDirectory : stagingDirectory,
    async () => {
      const stagedResult = await writeFiles(stagingDirectory);
      await syncDirectoryTree(stagingDirectory);
      moveEntries(stagingDirectory, outputDirectory);
      rmSync(stagingDirectory, {recursive: true});
      return stagedResult;
    },
  );
  await syncDirectory(outputDirectory);
  return result;
}
