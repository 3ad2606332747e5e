// Usage: npm run catalog:scripture [file ...]
const { isUtf8 } = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');
const { fillPassageTexts } = require('./scriptureFile');
const { ROOT_DIRECTORY } = require('../rootDirectory');

const CONTENT_DIRECTORIES = [
  'catalog',
  'catalog/devotionals',
  'catalog/meditations',
  'src/content',
];
const FILE_TYPES = [
  { pattern: /\/verses\.yaml$/, referenceKey: 'reference', textKey: 'text' },
  { pattern: /\/devotionals\/[^/]+\.yaml$/, referenceKey: 'passageRef', textKey: 'passageText' },
  {
    pattern: /\/meditations\/[^/]+\.yaml$/,
    referenceKey: 'scriptureRef',
    textKey: 'scriptureText',
  },
  { pattern: /\/anxiousPrayers\.json$/, referenceKey: 'reference', textKey: 'text' },
];

function findFileType(filePath) {
  const posixPath = path.resolve(filePath).replaceAll(path.sep, '/');
  return FILE_TYPES.find(({ pattern }) => pattern.test(posixPath));
}

/** Returns the path of every file under `rootDirectory` that contains passage text. */
function listScriptureFiles(rootDirectory = ROOT_DIRECTORY) {
  return CONTENT_DIRECTORIES.map((directory) => path.join(rootDirectory, directory))
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) => fs.readdirSync(directory).map((name) => path.join(directory, name)))
    .filter(findFileType);
}

/**
 * Fills the WEB entries of `filePath`, and writes the file only if its content changes. An entry
 * with an invalid reference is reported and left unchanged.
 * @returns {{isUpdated: boolean, errors: string[]}}
 */
function fillScriptureFile(filePath) {
  const displayPath = path.relative(process.cwd(), filePath);
  const rejectFile = (reason) => ({ isUpdated: false, errors: [`${displayPath}: ${reason}`] });

  const fileType = findFileType(filePath);
  if (!fileType) {
    return rejectFile(
      'expected verses.yaml, devotionals/*.yaml, meditations/*.yaml or anxiousPrayers.json',
    );
  }
  if (!fs.existsSync(filePath)) return rejectFile('file not found');
  const bytes = fs.readFileSync(filePath);
  if (!isUtf8(bytes)) return rejectFile('invalid encoding; save the file as UTF-8');

  const originalContent = bytes.toString('utf8');
  const { content, errors } = fillPassageTexts(originalContent, fileType);
  const isUpdated = content !== originalContent;
  if (isUpdated) fs.writeFileSync(filePath, content);
  return { isUpdated, errors: errors.map((error) => `${displayPath}:${error}`) };
}

function runCommand(fileArguments) {
  // npm runs scripts in the package root; INIT_CWD is the directory of the invocation.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const filePaths =
    fileArguments.length > 0
      ? fileArguments.map((argument) => path.resolve(workingDirectory, argument))
      : listScriptureFiles();

  const results = filePaths.map(fillScriptureFile);
  const errors = results.flatMap((result) => result.errors);
  const updatedCount = results.filter((result) => result.isUpdated).length;
  errors.forEach((error) => console.error(error));
  console.log(`Files: ${results.length}, updated: ${updatedCount}, errors: ${errors.length}`);
  if (errors.length > 0) process.exitCode = 1;
}

if (require.main === module) runCommand(process.argv.slice(2));

module.exports = { fillScriptureFile, listScriptureFiles };
