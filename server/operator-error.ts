import {getSystemErrorCode} from './system-errors';

/** A failure that the operator can correct. Its message is printed without a stack. */
export class OperatorError extends Error {}

/** Returns undefined for a fault in the program. */
function describeOperatorError(error: Error): string | undefined {
  const code = getSystemErrorCode(error);
  if (code.startsWith('SQLITE_')) {
    return `Database operation failed: ${error.message}`;
  }
  if (code === 'EACCES') {
    return `${error.message}; check the permissions of the user that runs this command`;
  }
  return error instanceof OperatorError || 'syscall' in error
    ? error.message
    : undefined;
}

/** Prints the error that ends a command, and sets the exit status. */
export function reportFatalError(error: unknown): void {
  const message = error instanceof Error && describeOperatorError(error);
  console.error(message ? `error: ${message}` : error);
  process.exitCode = 1;
}
