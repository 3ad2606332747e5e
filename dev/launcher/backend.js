// Runs the API, the worker and live updates on loopback, for browser tests.
// Usage: node dev/launcher/backend.js [--reset]
// Reads DATABASE_URL, API_PORT, LIVE_UPDATES_PORT, CATALOG_OUTPUT_DIRECTORY and SMTP_*.
// --reset drops the database first.
const { parseArgs } = require('node:util');
const { createBackendCommands, prepareBackend, runProcesses } = require('./processes');

const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
if (values.reset && !process.env.DATABASE_URL) {
  console.error('--reset drops a database, so DATABASE_URL must name it.');
  process.exit(2);
}
prepareBackend({ reset: values.reset });
runProcesses(createBackendCommands({ host: '127.0.0.1' }));
