// Prepares and runs the server's three processes through its dev entry.
const path = require('node:path');
const { concurrently } = require('concurrently');
const {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  getServerEnvironment,
  requireServerPackages,
  runPythonModule,
} = require('../../scripts/serverEnvironment');
const { ROOT_DIRECTORY } = require('../../scripts/rootDirectory');

const DEV_ENTRY_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'server');

function getDevEnvironment() {
  return {
    ...getServerEnvironment(),
    PYTHONPATH: [SERVER_DIRECTORY, DEV_ENTRY_DIRECTORY].join(path.delimiter),
    // The console mailer's output is piped, and would otherwise be buffered.
    PYTHONUNBUFFERED: '1',
  };
}

/** Creates and migrates the database and publishes the catalog. Exits if a step fails. */
function prepareBackend({ reset }) {
  requireServerPackages();
  const options = { env: getDevEnvironment() };
  const flask = ['flask', '--app', 'dev_server'];
  runPythonModule([...flask, 'prepare-database', ...(reset ? ['--reset'] : [])], options);
  runPythonModule(['alembic', 'upgrade', 'head'], options);
  runPythonModule([...flask, 'catalog', 'publish'], options);
}

/** Returns the commands of the API, the worker and live updates, listening on `host`. */
function createBackendCommands({ host }) {
  const flask = `${path.relative(SERVER_DIRECTORY, PYTHON_PATH)} -m flask`;
  const apiPort = Number(process.env.API_PORT || 8000);
  const liveUpdatesPort = Number(process.env.LIVE_UPDATES_PORT || 8001);
  const commands = {
    api: `${flask} --app "dev_server:create_dev_app()" run --host ${host} --port ${apiPort}`,
    worker: `${flask} --app dev_server worker`,
    live: `${flask} --app dev_server live-updates --host ${host} --port ${liveUpdatesPort}`,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    cwd: SERVER_DIRECTORY,
    env: getDevEnvironment(),
  }));
}

/** Runs `commands` until a signal arrives or one of them exits, then stops the rest. */
function runProcesses(commands) {
  const { result } = concurrently(commands, {
    prefixColors: ['auto'],
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
  });
  // concurrently has already printed which command failed.
  result.catch(() => {
    process.exitCode = 1;
  });
}

module.exports = { createBackendCommands, prepareBackend, runProcesses };
