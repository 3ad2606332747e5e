const { execFileSync } = require('node:child_process');
const { ROOT_DIRECTORY } = require('../rootDirectory');

/** Returns the command's standard output. Throws with both output streams if it fails. */
function runCommand(command, args, workingDirectory = ROOT_DIRECTORY) {
  try {
    return execFileSync(command, args, {
      cwd: workingDirectory,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`, { cause: error });
  }
}

module.exports = { runCommand };
