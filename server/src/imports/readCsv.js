import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { DomainError } from '@keyturn/domain';
import Papa from 'papaparse';
import { findHeader } from './findHeader.js';
import { createRowLimitError, HEADER_SEARCH_ROW_COUNT, MAX_SHEET_ROW_COUNT } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const MAX_CELL_COUNT = 2_000_000;

/** Bounds the parser's memory, which grows with the cell count and not with the file size. */
function assertCellCount(text, delimiter) {
  if (text.length <= MAX_CELL_COUNT) return;
  let offset = 0;
  for (let cellCount = 0; cellCount <= MAX_CELL_COUNT; cellCount += 1) {
    offset = text.indexOf(delimiter, offset) + 1;
    if (offset === 0) return;
  }
  throw new DomainError('import_too_many_cells', `The file exceeds ${MAX_CELL_COUNT} cells`, {
    limit: MAX_CELL_COUNT,
  });
}

function parseRows(text, delimiter, maxRowCount) {
  // The parser recognizes an opening quote only directly after the delimiter.
  const unpaddedText = text.replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`);
  // Fast mode splits the whole text into lines before it applies `preview`.
  return Papa.parse(unpaddedText, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    fastMode: false,
  });
}

/** Title rows mislead the parser's own guess, so this picks the delimiter that yields a header. */
function chooseDelimiter(sample) {
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  if (candidates.length < 2) return candidates[0] ?? DELIMITERS[0];
  const scores = candidates.map(
    (delimiter) =>
      findHeader(parseRows(sample, delimiter, 2 * HEADER_SEARCH_ROW_COUNT).data)?.score ?? 0,
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** Returns the rows of delimited text in UTF-8, or in UTF-16 with a byte order mark. */
export function readCsv(bytes) {
  // The CR of a CRLF stays in the last cell as padding, which avoids copying the whole text.
  const text = legacyHookDecode(bytes, 'utf-8')
    .replace(/\r(?!\n)/g, '\n')
    .trimEnd();
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (sample.includes('\0') || sample.startsWith('%PDF') || /^\s*<[!?a-z]/i.test(sample)) {
    throw new DomainError('import_unsupported_format', 'The file is neither CSV text nor XLSX');
  }

  const delimiter = chooseDelimiter(sample);
  assertCellCount(text, delimiter);
  const { data, errors, meta } = parseRows(text, delimiter, MAX_SHEET_ROW_COUNT);
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    throw new DomainError('import_unbalanced_quote', `Row ${rowNumber}: ${errors[0].message}`, {
      rowNumber,
    });
  }
  if (meta.truncated && /\w/.test(text.slice(meta.cursor))) throw createRowLimitError();
  return data;
}
