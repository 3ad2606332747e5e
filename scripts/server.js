// Usage: node scripts/server.js lint | format | test [pytest arguments]
const { requireServerPackages, runPythonModule } = require('./serverEnvironment');
const { ROOT_DIRECTORY } = require('./rootDirectory');

const COMMANDS = {
  lint() {
    runPythonModule(['ruff', 'check', ROOT_DIRECTORY]);
    runPythonModule(['ruff', 'format', '--check', ROOT_DIRECTORY]);
    runPythonModule(['mypy']);
  },
  format() {
    runPythonModule(['ruff', 'check', '--fix-only', ROOT_DIRECTORY]);
    runPythonModule(['ruff', 'format', ROOT_DIRECTORY]);
  },
  test(args) {
    runPythonModule(['pytest', ...args]);
  },
};

const [name, ...args] = process.argv.slice(2);
if (!Object.hasOwn(COMMANDS, name)) {
  console.error(`Usage: node scripts/server.js ${Object.keys(COMMANDS).join(' | ')}`);
  process.exit(2);
}
requireServerPackages();
COMMANDS[name](args);
