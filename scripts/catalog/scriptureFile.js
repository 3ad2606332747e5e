const YAML = require('yaml');
const { InvalidReferenceError, getPassageText } = require('./bible');

const BYTE_ORDER_MARK = '\uFEFF';

function getFieldText(entry, key) {
  const value = entry.get(key);
  return typeof value === 'string' ? value.trim() : '';
}

function findPair(entry, key) {
  return entry.items.find((pair) => pair.key?.value === key);
}

/** Returns the offset after the last non-whitespace character of `pair`. */
function getPairEnd(source, pair) {
  return source.slice(0, (pair.value ?? pair.key).range[1]).trimEnd().length;
}

/** Returns the `{start, end, replacement}` edit of `source` that sets `textKey` of `entry`. */
function createTextEdit(source, entry, { referenceKey, textKey }, passageText) {
  // A JSON string is also a valid YAML scalar.
  const quotedText = JSON.stringify(passageText);
  const textPair = findPair(entry, textKey);
  if (textPair) {
    const start = textPair.key.range[1];
    const end = getPairEnd(source, textPair);
    const blockHeaderComment = /^\s*:\s*[|>]\S*([ \t]+#.*)/.exec(source.slice(start, end))?.[1];
    return { start, end, replacement: `: ${quotedText}${blockHeaderComment ?? ''}` };
  }

  const referencePair = findPair(entry, referenceKey);
  const keyStart = referencePair.key.range[0];
  const column = keyStart - (source.lastIndexOf('\n', keyStart) + 1);
  const lineBreak = (source.includes('\r\n') ? '\r\n' : '\n') + ' '.repeat(column);
  const pairEnd = getPairEnd(source, referencePair);
  if (entry.flow) {
    const replacement = `,${lineBreak}"${textKey}": ${quotedText}`;
    return { start: pairEnd, end: pairEnd, replacement };
  }
  const lineEnd = pairEnd + source.slice(pairEnd).search(/\r?\n|$/);
  return { start: lineEnd, end: lineEnd, replacement: `${lineBreak}${textKey}: ${quotedText}` };
}

/**
 * Fills the passage text of each WEB entry in `fileContent` (YAML or JSON). Edits are applied to
 * the source text, because serializing the document would reformat the other fields.
 * @param {string} fileContent
 * @param {{referenceKey: string, textKey: string}} fields
 * @returns {{content: string, errors: string[]}} Each error starts with its line number.
 */
function fillPassageTexts(fileContent, fields) {
  const prefix = fileContent.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
  const source = fileContent.slice(prefix.length);
  const lineCounter = new YAML.LineCounter();
  const document = YAML.parseDocument(source, {
    schema: 'failsafe',
    prettyErrors: false,
    lineCounter,
  });
  const formatError = (offset, message) => `${lineCounter.linePos(offset).line}: ${message}`;

  const errors = document.errors.map((error) => formatError(error.pos[0], error.message));
  if (errors.length > 0 || document.contents === null) return { content: fileContent, errors };

  const edits = [];
  const entries = YAML.isSeq(document.contents) ? document.contents.items : [document.contents];
  for (const entry of entries) {
    if (!YAML.isMap(entry)) {
      errors.push(formatError(entry.range[0], `expected an entry with ${fields.referenceKey}`));
      continue;
    }
    if ((getFieldText(entry, 'translation') || 'WEB').toUpperCase() !== 'WEB') continue;
    try {
      const passageText = getPassageText(getFieldText(entry, fields.referenceKey));
      if (getFieldText(entry, fields.textKey) !== passageText) {
        edits.push(createTextEdit(source, entry, fields, passageText));
      }
    } catch (error) {
      if (!(error instanceof InvalidReferenceError)) throw error;
      const label = getFieldText(entry, 'date') || getFieldText(entry, 'id') || 'without id';
      const message = `entry ${label}, ${fields.referenceKey}: ${error.message}`;
      errors.push(formatError(entry.range[0], message));
    }
  }

  // Applying the last edit first keeps the earlier offsets valid.
  let content = source;
  for (const { start, end, replacement } of edits.reverse()) {
    content = content.slice(0, start) + replacement + content.slice(end);
  }
  return { content: prefix + content, errors };
}

module.exports = { fillPassageTexts };
