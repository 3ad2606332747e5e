const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { ROOT_DIRECTORY } = require('../rootDirectory');

registerDynamicLanguage({ swift });

// The parser marks an unexpected token with an ERROR node, and a missing one with an empty leaf.
function findErrorLines(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(findErrorLines);
}

/** Returns the 1-based line numbers of the syntax errors in `source`. Types are not checked. */
function findSwiftSyntaxErrors(source) {
  return findErrorLines(parse('swift', source).root());
}

function checkSwiftSyntax() {
  const filePaths = ['targets', 'modules'].flatMap((directory) =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => path.join(directory, fileName)),
  );
  const errorLocations = filePaths.flatMap((filePath) => {
    const source = fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
    return findSwiftSyntaxErrors(source).map((line) => `${filePath}:${line}`);
  });
  assert.ok(errorLocations.length === 0, `Swift syntax errors at ${errorLocations.join(', ')}`);
  return `${filePaths.length} Swift files parsed`;
}

module.exports = { checkSwiftSyntax, findSwiftSyntaxErrors };
