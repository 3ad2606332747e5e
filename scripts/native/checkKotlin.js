const fs = require('node:fs');
const path = require('node:path');
const { runCommand } = require('./runCommand');
const vectors = require('../../tests/native/watchVectors.json');

const CORE_SOURCES = 'wear/src/main/kotlin/app/stillbrook/wear/core';

// Kotlin's standard library has no JSON parser, so the vectors are compiled in as a literal.
function formatKotlinLiteral(value) {
  if (Array.isArray(value)) {
    return `listOf<Any>(${value.map(formatKotlinLiteral).join(', ')})`;
  }
  if (typeof value === 'object') {
    const entries = Object.entries(value).map(
      ([key, entry]) => `"${key}" to ${formatKotlinLiteral(entry)}`,
    );
    return `mapOf<String, Any>(${entries.join(', ')})`;
  }
  return JSON.stringify(value);
}

function testKotlinCore(outputDirectory) {
  const vectorsPath = path.join(outputDirectory, 'Vectors.kt');
  const jarPath = path.join(outputDirectory, 'watch-core-test.jar');
  fs.writeFileSync(vectorsPath, `val VECTORS = ${formatKotlinLiteral(vectors)}\n`);

  const sources = [CORE_SOURCES, 'tests/native/WatchCoreTest.kt', vectorsPath];
  // React Native's Gradle build uses Kotlin 2.1.
  const options = ['-language-version', '2.1', '-include-runtime'];
  runCommand('kotlinc', [...sources, ...options, '-d', jarPath]);
  return runCommand('java', ['-jar', jarPath]).trim();
}

function lintKotlin() {
  runCommand('ktlint', ['wear/src/**/*.kt', 'modules/*/android/src/**/*.kt', 'tests/native/*.kt']);
  return 'ktlint passed';
}

module.exports = { lintKotlin, testKotlinCore };
