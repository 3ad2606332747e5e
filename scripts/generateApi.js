// Writes server/openapi.json from the server's routes, then src/api/schema.d.ts from that.
// With --check it writes nothing, and fails if either file is stale.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { default: generateTypes, astToString, COMMENT_HEADER } = require('openapi-typescript');
const prettier = require('prettier');
const { requireServerPackages, runPythonModule } = require('./serverEnvironment');
const { ROOT_DIRECTORY } = require('./rootDirectory');

async function generateFiles() {
  const document = runPythonModule(['flask', '--app', 'stillbrook', 'openapi'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // A field with a default may be left out of a request, so it stays optional.
  const types = await generateTypes(JSON.parse(document), { defaultNonNullable: false });
  return {
    'server/openapi.json': document,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
  };
}

async function formatSource(source, filepath) {
  return prettier.format(source, { ...(await prettier.resolveConfig(filepath)), filepath });
}

async function main() {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  requireServerPackages();
  for (const [name, source] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, name);
    const expected = await formatSource(source, filePath);
    if (!values.check) {
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, expected);
    } else if (!fs.existsSync(filePath) || fs.readFileSync(filePath, 'utf8') !== expected) {
      console.error(`${name} is stale. Run: npm run api:generate`);
      process.exitCode = 1;
    }
  }
}

main();
