// Runs Python from the server's virtual environment.
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('./rootDirectory');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const DEFAULT_DATABASE_URL = 'postgresql://stillbrook:stillbrook@127.0.0.1:5432/stillbrook_dev';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

// Exits with 1 unless the runtime and dev packages can be found. Importing them would be slower.
const PACKAGE_CHECK = `
import importlib.util, sys
names = ["alembic", "brotli", "flask", "flask_cors", "psycopg", "pytest", "sqlalchemy", "websockets"]
sys.exit(not all(map(importlib.util.find_spec, names)))
`;

/** Exits with the install command if the server's packages are missing. */
function requireServerPackages() {
  if (spawnSync(PYTHON_PATH, ['-c', PACKAGE_CHECK]).status !== 0) {
    console.error(`The server's Python packages are not installed. Run:\n  ${INSTALL_COMMAND}`);
    process.exit(1);
  }
}

/** Returns `process.env` with the default DATABASE_URL where none is set. */
function getServerEnvironment() {
  return { ...process.env, DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL };
}

/**
 * Runs `python -m <args>` in server/, and exits with its status if it fails.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {string | null} The standard output, if `options.stdio` pipes it.
 */
function runPythonModule(args, options = {}) {
  const result = spawnSync(PYTHON_PATH, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(),
    stdio: 'inherit',
    encoding: 'utf8',
    ...options,
  });
  if (result.error) throw result.error;
  if (result.status !== 0) process.exit(result.status ?? 1);
  return result.stdout;
}

module.exports = {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  getServerEnvironment,
  requireServerPackages,
  runPythonModule,
};
