const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { checkAndroidProject } = require('./checkAndroidProject');
const { checkIosProject } = require('./checkIosProject');
const { lintKotlin, testKotlinCore } = require('./checkKotlin');
const { checkSwiftSyntax } = require('./checkSwift');
const { prebuildProject } = require('./prebuildProject');

const REQUIRED_PROGRAMS = { java: '-version', kotlinc: '-version', ktlint: '--version' };

const CHECKS = [
  checkSwiftSyntax,
  lintKotlin,
  testKotlinCore,
  prebuildProject,
  checkIosProject,
  checkAndroidProject,
];

function assertProgramsInstalled() {
  const missingPrograms = Object.entries(REQUIRED_PROGRAMS)
    .filter(([program, versionFlag]) => spawnSync(program, [versionFlag]).error)
    .map(([program]) => program);
  if (missingPrograms.length > 0) {
    throw new Error(`Not on PATH: ${missingPrograms.join(', ')}. See docs/device-builds.md.`);
  }
}

function runChecks() {
  assertProgramsInstalled();
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillbrook-native-'));
  try {
    for (const check of CHECKS) {
      console.log(check(temporaryDirectory));
    }
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

try {
  runChecks();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
