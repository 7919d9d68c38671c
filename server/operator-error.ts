/** A failure that the operator can correct. Its message is printed without a stack. */
export class OperatorError extends Error {}

function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

/** Prints the error that ends a command, and sets the exit status. */
export function reportFatalError(error: unknown): void {
  console.error(
    error instanceof OperatorError || isSystemError(error)
      ? `error: ${error.message}`
      : error,
  );
  process.exitCode = 1;
}
