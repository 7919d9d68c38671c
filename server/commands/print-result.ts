const WARNING_EXIT_STATUS = 2;

/** Ends a command whose output is written. Any warning sets the exit status. */
export function printResult(summary: string, warnings: string[] = []): void {
  for (const warning of warnings) {
    console.error(`warning: ${warning}`);
    process.exitCode = WARNING_EXIT_STATUS;
  }
  console.log(summary);
}
