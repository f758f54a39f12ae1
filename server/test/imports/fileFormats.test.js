import { describe, expect, it } from 'vitest';
import { previewImport } from '../../src/imports/previewImport.js';
import { buildCellXml, buildRowsXml, buildWorkbook } from './buildWorkbook.js';

const CSV_TEXT = 'Property,Unit,Move-out\nPeñasco Flats,04,1/31/27\n';
const EXPECTED_ROWS = [{ property: 'Peñasco Flats', unit: '04', moveOutDate: '2027-01-31' }];

function buildCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => `A${index},1/31/27`);
  return Buffer.from(['Unit,Move-out', ...lines].join('\n'));
}

function buildMoveOutXml(unit) {
  return buildRowsXml([
    ['Unit', 'Move-out'],
    [unit, '1/31/27'],
  ]);
}

describe('delimited text', () => {
  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CSV_TEXT}`)],
    ['UTF-16 LE', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le').swap16()],
    ['carriage returns', Buffer.from(CSV_TEXT.replaceAll('\n', '\r'))],
    ['tabs', Buffer.from(CSV_TEXT.replaceAll(',', '\t'))],
    ['pipes', Buffer.from(CSV_TEXT.replaceAll(',', '|'))],
    [
      'semicolons below a title with commas',
      Buffer.from(`North, all, by date\n${CSV_TEXT.replaceAll(',', ';')}`),
    ],
  ])('reads %s', async (_, bytes) => {
    expect((await previewImport(bytes)).rows).toMatchObject(EXPECTED_ROWS);
  });

  it('reads Windows-1252 whose accents are in unmapped columns', async () => {
    const bytes = Buffer.from('Unit,Name,Move-out\n04,José Peña,1/31/27', 'latin1');

    expect((await previewImport(bytes)).rows).toMatchObject([{ unit: '04' }]);
  });

  it('names the row whose property is not UTF-8', async () => {
    await expect(previewImport(Buffer.from(CSV_TEXT, 'latin1'))).rejects.toMatchObject({
      code: 'import_unsupported_encoding',
      details: { rowNumber: 2 },
    });
  });

  it('names the row of a quote that would swallow later rows', async () => {
    const bytes = Buffer.from(
      'Unit,Name,Move-out\n101,Ann,1/31/27\n102,"Bo,1/31/27\n103,Cy,1/31/27',
    );

    await expect(previewImport(bytes)).rejects.toMatchObject({
      code: 'import_unbalanced_quote',
      details: { rowNumber: 3 },
    });
  });

  it('reads 20,000 rows', async () => {
    expect((await previewImport(buildCsv(20_000))).rows).toHaveLength(20_000);
  });

  it.each([20_001, 100_000])('rejects %i rows', async (rowCount) => {
    await expect(previewImport(buildCsv(rowCount))).rejects.toMatchObject({
      code: 'import_too_many_rows',
      details: { limit: 20_000 },
    });
  });

  it('does not count trailing empty rows against the limit', async () => {
    const bytes = Buffer.from(CSV_TEXT + ',,\n'.repeat(65_000));

    expect((await previewImport(bytes)).rows).toMatchObject(EXPECTED_ROWS);
  });
});

describe('workbook', () => {
  const workbook = buildWorkbook({
    Cover: buildRowsXml([['Monthly report']]),
    Cedar: buildMoveOutXml('101'),
    Maple: buildMoveOutXml('7'),
  });

  it('reads the first sheet with a header and names the others', async () => {
    expect(await previewImport(workbook)).toMatchObject({
      sheetNames: ['Cedar', 'Maple'],
      sheetName: 'Cedar',
      rows: [{ unit: '101' }],
    });
  });

  it('reads the requested sheet', async () => {
    expect((await previewImport(workbook, { sheetName: 'Maple' })).rows).toMatchObject([
      { unit: '7' },
    ]);
  });

  it('ignores formatting in the last row of a sheet', async () => {
    const bytes = buildWorkbook({
      Cedar: `${buildMoveOutXml('101')}<row r="1048576"><c r="XFD1048576"/></row>`,
    });

    expect((await previewImport(bytes)).rows).toMatchObject([{ unit: '101' }]);
  });

  it('rejects a sheet that inflates past 48 MB', async () => {
    const bytes = buildWorkbook({ Cedar: ' '.repeat(49 * 1024 * 1024) });

    await expect(previewImport(bytes)).rejects.toMatchObject({ code: 'import_workbook_too_large' });
  });

  it('rejects a sheet that inflates past its declared size', async () => {
    const bytes = buildWorkbook({ Cedar: buildMoveOutXml('101') });
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(10, uncompressedSizeOffset);

    await expect(previewImport(bytes)).rejects.toMatchObject({ code: 'import_damaged_workbook' });
  });

  it.each([
    ['A1000000', 'import_too_many_rows'],
    ['XFD20000', 'import_workbook_too_large'],
  ])('rejects a value in cell %s with %s', async (reference, code) => {
    const bytes = buildWorkbook({ Cedar: `<row>${buildCellXml(reference, 'x')}</row>` });

    await expect(previewImport(bytes)).rejects.toMatchObject({ code });
  });

  it('rejects a truncated file', async () => {
    await expect(previewImport(workbook.subarray(0, 400))).rejects.toMatchObject({
      code: 'import_damaged_workbook',
    });
  });
});

it.each([
  ['an empty file', 'import_empty_file', Buffer.alloc(0)],
  ['three million cells', 'import_too_many_cells', Buffer.alloc(3_000_000, ',')],
  ['an XLS file', 'import_legacy_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a PDF file', 'import_unsupported_format', Buffer.from('%PDF-1.7')],
  ['a JPEG file', 'import_unsupported_format', Buffer.from('ffd8ffe000104a46', 'hex')],
  ['an HTML table', 'import_unsupported_format', Buffer.from('<html><table></table></html>')],
])('rejects %s with %s', async (_, code, bytes) => {
  await expect(previewImport(bytes)).rejects.toMatchObject({ code });
});
