const { findSwiftSyntaxErrors } = require('../../scripts/native/checkSwift');

test('accepts valid Swift', () => {
  expect(findSwiftSyntaxErrors('struct Verse {\n  let text: String\n}\n')).toEqual([]);
});

test.each([
  ['an unclosed brace', 'struct Verse {\n  let text: String\n'],
  ['an unclosed call', 'let total = max(1, 2\n'],
  ['a missing type', 'struct Verse {\n  let text:\n}\n'],
])('reports %s', (_, source) => {
  expect(findSwiftSyntaxErrors(source)).not.toEqual([]);
});
