/** Prints `N passed, N failed` as the last line. A suite that fails to load counts as a failure. */
module.exports = class SummaryReporter {
  onRunComplete(_contexts, results) {
    const failedCount =
      results.numFailedTests + results.numRuntimeErrorTestSuites;
    process.once('exit', () => {
      console.log(`${results.numPassedTests} passed, ${failedCount} failed`);
    });
  }
};
