const fs = require('node:fs');
const path = require('node:path');
const { runCommand } = require('./runCommand');
const { ROOT_DIRECTORY } = require('../rootDirectory');

const PREBUILD_INPUTS = [
  'app.config.js',
  'assets/images',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
  'targets',
  'wear',
];

/** Generates ios/ and android/ in `projectDirectory` from a copy, leaving the repository as is. */
function prebuildProject(projectDirectory) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoScript('expo/bin/cli', ['prebuild', '--no-install'], projectDirectory);
  return 'Generated the iOS and Android projects';
}

function runExpoScript(scriptName, args, projectDirectory) {
  return runCommand(process.execPath, [require.resolve(scriptName), ...args], projectDirectory);
}

/** Returns the names of the Expo modules and React Native libraries linked for `platform`. */
function listLinkedPackages(projectDirectory, platform) {
  const runAutolinking = (command) =>
    JSON.parse(
      runExpoScript(
        'expo/bin/autolinking',
        [command, '--platform', platform, '--json'],
        projectDirectory,
      ),
    );
  const expoModules = runAutolinking('resolve').modules.map(({ packageName }) => packageName);
  return [...expoModules, ...Object.keys(runAutolinking('react-native-config').dependencies)];
}

module.exports = { listLinkedPackages, prebuildProject };
