import { DomainError, LIMITS } from '@keyturn/domain';
import { listFilledTexts } from './cells.js';
import { findHeader } from './findHeader.js';
import { createRowLimitError, HEADER_SEARCH_ROW_COUNT } from './limits.js';
import { assertMappingFits, suggestMapping } from './mapping.js';
import { readCsv } from './readCsv.js';
import { readUnitRows } from './readUnitRows.js';
import { readWorkbook } from './readWorkbook.js';

const ZIP_SIGNATURE = '504b0304';
/** The container of both `.xls` files and password-protected `.xlsx` files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const REPLACEMENT_CHARACTER = '\ufffd';

async function readSheets(bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new DomainError('import_legacy_workbook', 'The file is XLS or an encrypted workbook');
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : [{ name: '', rows: readCsv(bytes) }];
}

/** Returns the sheets that have a header, the most convincing one first. */
function listTables(sheets) {
  const tables = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }))
    .filter((table) => table.header)
    .sort((a, b) => b.header.score - a.header.score);
  if (tables.length > 0) return tables;

  if (sheets.every(({ rows }) => rows.every((cells) => listFilledTexts(cells).length === 0))) {
    throw new DomainError('import_empty_file', 'The file has no cells');
  }
  throw new DomainError(
    'import_header_not_found',
    `No header in the first ${HEADER_SEARCH_ROW_COUNT} rows`,
    { limit: HEADER_SEARCH_ROW_COUNT },
  );
}

/** Bytes of another encoding are harmless in an unmapped column, but not in a returned name. */
function assertNamesDecoded(rows) {
  const row = rows.find(
    ({ unit, property, building }) =>
      unit.includes(REPLACEMENT_CHARACTER) ||
      property?.includes(REPLACEMENT_CHARACTER) ||
      building?.includes(REPLACEMENT_CHARACTER),
  );
  if (!row) return;
  throw new DomainError('import_unsupported_encoding', `Row ${row.rowNumber} is not valid UTF-8`, {
    rowNumber: row.rowNumber,
  });
}

/**
 * Reads a CSV or XLSX file. Of each unit row, the result holds cells of mapped columns only.
 * @param {Buffer} bytes
 * @param {object} [options]
 * @param {{name: string}[]} [options.properties] The properties that a section title can name.
 * @param {Record<string, number|null>} [options.mapping] Replaces the suggested mapping.
 * @param {'monthFirst'|'dayFirst'} [options.dateOrder] Applies unless the file proves an order.
 * @param {string} [options.sheetName]
 */
export async function previewImport(bytes, options = {}) {
  const tables = listTables(await readSheets(bytes));
  const table = options.sheetName
    ? tables.find(({ name }) => name === options.sheetName)
    : tables[0];
  if (!table) {
    throw new DomainError('import_invalid_mapping', `No table has sheetName ${options.sheetName}`);
  }

  const { columns, dataStartIndex } = table.header;
  const leadingRows = table.rows.slice(0, dataStartIndex);
  const dataRows = table.rows.slice(dataStartIndex);
  const mapping = options.mapping ?? suggestMapping(columns, dataRows);
  assertMappingFits(mapping, columns);

  const result = readUnitRows({ columns, leadingRows, dataRows }, mapping, options);
  if (result.rows.length + result.skippedRows.length > LIMITS.importRowCount) {
    throw createRowLimitError();
  }
  assertNamesDecoded(result.rows);
  return {
    sheetNames: tables.map(({ name }) => name),
    sheetName: table.name,
    columns,
    mapping,
    ...result,
  };
}
