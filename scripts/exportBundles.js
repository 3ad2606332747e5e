const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('./rootDirectory');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles');

/** Hermes's compiler is not shipped for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Exports the production entry for `platforms`. Returns each bundle's path, by platform. */
function exportBundles(platforms, { withSourceMaps = false } = {}) {
  const args = [
    ...['expo', 'export', '--output-dir', OUTPUT_DIRECTORY],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(withSourceMaps ? ['--source-maps'] : []),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
  const { fileMetadata } = JSON.parse(
    fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')),
  );
  return Object.fromEntries(
    platforms.map((platform) => [
      platform,
      path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
    ]),
  );
}

module.exports = { CAN_COMPILE_BYTECODE, exportBundles };
