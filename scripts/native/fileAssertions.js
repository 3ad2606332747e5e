const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

/** Assertions on generated files. Whitespace between XML tags is ignored. */
function createFileAssertions(projectDirectory) {
  const readFile = (filePath) =>
    fs.readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');

  return {
    assertContains: (filePath, text) =>
      assert.ok(readFile(filePath).includes(text), `${filePath} must contain ${text}`),
    assertOmits: (filePath, text) =>
      assert.ok(!readFile(filePath).includes(text), `${filePath} must not contain ${text}`),
    assertExists: (filePath) =>
      assert.ok(fs.existsSync(path.join(projectDirectory, filePath)), `${filePath} must exist`),
  };
}

module.exports = { createFileAssertions };
