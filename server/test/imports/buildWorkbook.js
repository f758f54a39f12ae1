import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS_URI = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function buildCellXml(reference, text) {
  return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** @param {string[][]} rows Up to 26 columns. */
export function buildRowsXml(rows) {
  const rowElements = rows.map((texts, rowIndex) => {
    const rowNumber = rowIndex + 1;
    const cells = texts.map((text, index) =>
      buildCellXml(`${String.fromCharCode(65 + index)}${rowNumber}`, text),
    );
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  });
  return rowElements.join('');
}

/** Returns an XLSX file. @param {Record<string, string>} rowsXmlBySheetName */
export function buildWorkbook(rowsXmlBySheetName) {
  const names = Object.keys(rowsXmlBySheetName);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS_URI}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS_URI}"><sheets>${sheets.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ...names.map((name, index) => [
      `xl/worksheets/sheet${index}.xml`,
      `<worksheet><sheetData>${rowsXmlBySheetName[name]}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
