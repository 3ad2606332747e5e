const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('./rootDirectory');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles');

/** Hermes's compiler is not shipped for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function runExpo(args, projectDirectory) {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

/** Exports the production entry for `platforms`. Returns each bundle's path, by platform. */
function exportBundles(platforms, { withSourceMaps = false } = {}) {
  const args = [
    ...['export', '--output-dir', OUTPUT_DIRECTORY],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(withSourceMaps ? ['--source-maps'] : []),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  runExpo(args, ROOT_DIRECTORY);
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

/** Bundles the dev entry as `npm run dev` does: in development mode, which keeps every branch. */
function exportDevEntry() {
  const outputDirectory = path.join('dist', 'development');
  runExpo(
    ['export', '--dev', '--no-bytecode', '--output-dir', outputDirectory],
    path.join(ROOT_DIRECTORY, 'dev'),
  );
}

module.exports = { CAN_COMPILE_BYTECODE, exportBundles, exportDevEntry };
