// `npm run dev`: runs the server's processes and Expo until Ctrl-C.
const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_DIRECTORY = path.join(__dirname, '..', 'node_modules', '.bin');

if (!fs.existsSync(path.join(EXECUTABLE_DIRECTORY, 'concurrently'))) {
  console.error("The app's packages are not installed. Run:\n  npm ci");
  process.exit(1);
}

// Loaded after the check, because it imports one of those packages.
const { createBackendCommands, prepareBackend, runProcesses } = require('./launcher/processes');

prepareBackend({ reset: false });
runProcesses([
  // Every interface, so that a phone on the same network can connect.
  ...createBackendCommands({ host: '0.0.0.0' }),
  // Raw mode gives Expo the terminal, which its QR code and shortcuts need.
  { name: 'expo', command: 'npx expo start --web --dev-client', cwd: __dirname, raw: true },
]);
