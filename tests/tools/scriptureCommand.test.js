const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const YAML = require('yaml');

const { listScriptureFiles } = require('../../scripts/catalog/fillScripture');

const SCRIPT_PATH = require.resolve('../../scripts/catalog/fillScripture');
const UNFILLED_VERSE = '- date: 01-01\n  reference: John 11:35\n';
const FILLED_VERSE = `${UNFILLED_VERSE}  text: "Jesus wept."\n`;

let workingDirectory;

beforeEach(() => {
  workingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillbrook-scripture-'));
});

afterEach(() => {
  fs.rmSync(workingDirectory, { recursive: true });
});

function writeFile(relativePath, content) {
  const filePath = path.join(workingDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

function runCommand(relativePath) {
  return spawnSync(process.execPath, [SCRIPT_PATH, relativePath], {
    cwd: workingDirectory,
    env: { ...process.env, INIT_CWD: workingDirectory },
    encoding: 'utf8',
  });
}

/** Runs the command on a file with `content`. Returns the process result and the new content. */
function fillFile(content, relativePath = 'verses.yaml') {
  const filePath = writeFile(relativePath, content);
  return { ...runCommand(relativePath), content: fs.readFileSync(filePath, 'utf8') };
}

describe('valid files', () => {
  test('inserts missing text', () => {
    expect(fillFile(UNFILLED_VERSE)).toMatchObject({ status: 0, content: FILLED_VERSE });
  });

  test.each([
    ['empty', '  text:\n'],
    ['plain', '  text: Outdated\n'],
    ['block', '  text: |\n    Outdated\n    text\n'],
  ])('replaces %s text', (_name, textField) => {
    expect(fillFile(UNFILLED_VERSE + textField).content).toBe(FILLED_VERSE);
  });

  test('reports no update for a filled file', () => {
    expect(fillFile(FILLED_VERSE).stdout).toBe('Files: 1, updated: 0, errors: 0\n');
  });

  test('preserves comments and the format of other fields', () => {
    const head = '# Grief\n- date: "01-01"\n  passageRef: John 11:35 # shortest\n';
    const tail = '  reflection: |\n    First.\n\n    Second.\n';
    expect(fillFile(head + tail, 'devotionals/01-january.yaml').content).toBe(
      `${head}  passageText: "Jesus wept."\n${tail}`,
    );
  });

  test('fills a meditation', () => {
    const { content } = fillFile('id: tears\nscriptureRef: John 11:35\n', 'meditations/tears.yaml');
    expect(YAML.parse(content).scriptureText).toBe('Jesus wept.');
  });

  test('fills a JSON file', () => {
    const { content } = fillFile('[{ "reference": "John 11:35" }]', 'anxiousPrayers.json');
    expect(JSON.parse(content)).toEqual([{ reference: 'John 11:35', text: 'Jesus wept.' }]);
  });

  test('preserves a byte order mark', () => {
    expect(fillFile(`\uFEFF${UNFILLED_VERSE}`).content).toBe(`\uFEFF${FILLED_VERSE}`);
  });

  test('preserves CRLF line endings', () => {
    const convertToCrlf = (text) => text.replaceAll('\n', '\r\n');
    expect(fillFile(convertToCrlf(UNFILLED_VERSE)).content).toBe(convertToCrlf(FILLED_VERSE));
  });

  test('fills a file without a final line break', () => {
    expect(fillFile(UNFILLED_VERSE.trimEnd()).content).toBe(FILLED_VERSE.trimEnd());
  });

  test('skips an entry of another translation', () => {
    const content = `${UNFILLED_VERSE}  translation: RVR\n  text: Y lloró Jesús.\n`;
    expect(fillFile(content)).toMatchObject({ status: 0, content });
  });
});

describe('an invalid reference', () => {
  const INVALID_VERSE = '- date: 01-02\n  reference: Psalm 23:9\n  text: Typed by hand\n';

  test('is reported with its file, line, entry and field', () => {
    expect(fillFile(FILLED_VERSE + INVALID_VERSE)).toMatchObject({
      status: 1,
      stderr:
        'verses.yaml:4: entry 01-02, reference: ' +
        'Invalid reference "Psalm 23:9": Psalm 23 has verses 1 to 6\n',
    });
  });

  test('is left unchanged while the other entries are filled', () => {
    expect(fillFile(INVALID_VERSE + UNFILLED_VERSE).content).toBe(INVALID_VERSE + FILLED_VERSE);
  });
});

describe('invalid files', () => {
  test('rejects invalid YAML without writing', () => {
    const content = `${UNFILLED_VERSE}  reference: John 3:16\n`;
    expect(fillFile(content)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^verses\.yaml:3: /),
      content,
    });
  });

  test.each([
    ['UTF-16', Buffer.from(`\uFEFF${UNFILLED_VERSE}`, 'utf16le')],
    ['Latin-1', Buffer.from(`# Café\n${UNFILLED_VERSE}`, 'latin1')],
  ])('rejects %s', (_name, bytes) => {
    expect(fillFile(bytes)).toMatchObject({
      status: 1,
      stderr: 'verses.yaml: invalid encoding; save the file as UTF-8\n',
    });
  });

  test('rejects a file type that has no passage text', () => {
    expect(fillFile(UNFILLED_VERSE, 'prompts.yaml')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('expected verses.yaml'),
    });
  });

  test('rejects a missing file', () => {
    expect(runCommand('verses.yaml')).toMatchObject({
      status: 1,
      stderr: 'verses.yaml: file not found\n',
    });
  });
});

test('listScriptureFiles lists only the files that contain passage text', () => {
  const expectedPaths = [
    'catalog/verses.yaml',
    'catalog/devotionals/01-january.yaml',
    'catalog/meditations/tears.yaml',
    'src/content/anxiousPrayers.json',
  ].map((relativePath) => writeFile(relativePath, ''));
  writeFile('catalog/prompts.yaml', '');
  writeFile('src/content/breathPrayers.json', '');
  expect(listScriptureFiles(workingDirectory)).toEqual(expectedPaths);
});
