import { buffer as readStream } from 'node:stream/consumers';
import { DomainError } from '@keyturn/domain';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { createRowLimitError, MAX_SHEET_ROW_COUNT } from './limits.js';

const MAX_ENTRY_COUNT = 1000;
const MAX_INFLATED_BYTES = 48 * 1024 * 1024;
const MAX_CELL_COUNT = 3_000_000;
const XML_ENTRY_PATTERN = /\.xml(?:\.rels)?$/;
/** Matches the `r` attribute of a row (`7`) or of a cell (`B7`). */
const REFERENCE_PATTERN = /\sr\s*=\s*["']([A-Z]{0,3})([^"']*)/g;

function assertWithinLimit(quantityName, value, limit) {
  if (value <= limit) return;
  throw new DomainError(
    'import_workbook_too_large',
    `Workbook ${quantityName} is ${value}, which exceeds ${limit}`,
  );
}

/** Returns the XML entries by name. yauzl aborts an entry that inflates past its declared size. */
async function inflateXmlEntries(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  assertWithinLimit('entryCount', archive.entryCount, MAX_ENTRY_COUNT);
  const entriesByName = {};
  let inflatedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!XML_ENTRY_PATTERN.test(entry.fileName)) continue;
    inflatedBytes += entry.uncompressedSize;
    assertWithinLimit('inflatedBytes', inflatedBytes, MAX_INFLATED_BYTES);
    entriesByName[entry.fileName] = await readStream(await archive.openReadStreamPromise(entry));
  }
  return entriesByName;
}

function getColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The parser allocates every row up to the last one, and every cell up to the last value. */
function measureSheet(xml) {
  const lastValueOffset = Math.max(xml.lastIndexOf('v>'), xml.lastIndexOf('is>'));
  const columnLetters = new Set();
  let rowCount = 0;
  let filledRowCount = 0;
  for (const match of xml.matchAll(REFERENCE_PATTERN)) {
    const [, letters, rowNumber] = match;
    rowCount = Math.max(rowCount, Number(rowNumber));
    if (match.index > lastValueOffset) continue;
    filledRowCount = rowCount;
    columnLetters.add(letters);
  }
  const columnCount = Math.max(0, ...[...columnLetters].map(getColumnNumber));
  return { filledRowCount, cellCount: rowCount + filledRowCount * columnCount };
}

function assertSheetSizes(entriesByName) {
  const sizes = Object.values(entriesByName)
    .filter((entry) => entry.includes('sheetData'))
    .map((entry) => measureSheet(entry.toString()));
  if (sizes.some((size) => size.filledRowCount > MAX_SHEET_ROW_COUNT)) throw createRowLimitError();
  const cellCount = sizes.reduce((sum, size) => sum + size.cellCount, 0);
  assertWithinLimit('cellCount', cellCount, MAX_CELL_COUNT);
}

/** @returns {Promise<{name: string, rows: import('./cells.js').Cell[][]}[]>} */
export async function readWorkbook(bytes) {
  try {
    const entriesByName = await inflateXmlEntries(bytes);
    assertSheetSizes(entriesByName);
    // The parser has no size limits, so it receives an archive of only the checked entries.
    const sheets = await readXlsxFile(Buffer.from(zipSync(entriesByName, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('import_damaged_workbook', `The file is not valid XLSX (${error.name})`);
  }
}
