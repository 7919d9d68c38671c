// Preloaded into the CLI. A signal from another process could arrive after the command ends.
const {readdirSync} = require('node:fs');

function interruptOnOutput() {
  if (readdirSync(process.env.INIT_CWD).length > 0) {
    process.kill(process.pid, 'SIGINT');
  } else {
    setImmediate(interruptOnOutput).unref();
  }
}

interruptOnOutput();
