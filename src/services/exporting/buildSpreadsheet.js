import {
  excludeDeleted,
  getLocalDate,
  getPunchProgress,
  getTurnResult,
  isTurnClosed,
} from '@keyturn/domain';
// The only entry point that needs neither Worker nor Blob.
import writeExcelFile from 'write-excel-file/universal-single-thread';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const MAX_FILE_TITLE_LENGTH = 60;

const TURN_COLUMNS = [
  'property',
  'unit',
  'phase',
  'moveOutDate',
  'readyDate',
  'moveInDate',
  'tech',
];
const ACTIVE_TURN_COLUMNS = ['doneCount', 'itemCount', 'vendors'];
const CLOSED_TURN_COLUMNS = [
  'originalReadyDate',
  'closedDate',
  'dayCount',
  'daysLate',
  'extensionDayCount',
];
const WIDTHS_BY_COLUMN = { property: 26, unit: 12, vendors: 60 };
const DEFAULT_COLUMN_WIDTH = 20;

/** The text format keeps `04` and `=1+1` as they are, also after the cell is edited. */
const createTextCell = (value) => (value ? { type: String, format: '@', value } : null);

/** A `YYYY-MM-DD` date parses as midnight UTC, which the writer stores as a whole day. */
const createDateCell = (date) =>
  date ? { type: Date, value: new Date(date), align: 'left' } : null;

const createNumberCell = (value) => ({ type: Number, value, align: 'left' });

function createActiveTurnCells(turnState, { t, vendorsById }) {
  const { doneCount, itemCount } = getPunchProgress(turnState);
  const vendors = excludeDeleted(turnState.vendorAssignments).map(
    ({ vendorId, status }) =>
      `${vendorsById[vendorId].name} (${t(`common:vendorStatuses.${status}`)})`,
  );
  return {
    doneCount: createNumberCell(doneCount),
    itemCount: createNumberCell(itemCount),
    vendors: createTextCell(vendors.join(', ')),
  };
}

function createClosedTurnCells(turn, property) {
  const result = turn.phase === 'ready' ? getTurnResult(turn, property) : null;
  return {
    originalReadyDate: createDateCell(turn.originalReadyDate),
    closedDate: createDateCell(getLocalDate(turn.closedAt, property.timeZone)),
    dayCount: result && createNumberCell(result.dayCount),
    daysLate: result && createNumberCell(result.daysLate),
    extensionDayCount: createNumberCell(turn.outcome.extensionDayCount),
  };
}

function createCellsByColumn(turnState, context) {
  const { turn } = turnState;
  const property = context.propertiesById[turn.propertyId];
  return {
    property: createTextCell(property.name),
    unit: createTextCell(turn.unit),
    phase: createTextCell(context.t(`common:phases.${turn.phase}`)),
    moveOutDate: createDateCell(turn.moveOutDate),
    readyDate: createDateCell(turn.readyDate),
    moveInDate: createDateCell(turn.moveInDate),
    tech: createTextCell(context.membersById[turn.techId]?.name),
    ...(isTurnClosed(turn)
      ? createClosedTurnCells(turn, property)
      : createActiveTurnCells(turnState, context)),
  };
}

function buildFileName(title, today) {
  const safeTitle = title.slice(0, MAX_FILE_TITLE_LENGTH).replace(/[^\wÀ-ž]+/g, ' ');
  return `${['Keyturn', ...safeTitle.split(' ').filter(Boolean), today].join('-')}.xlsx`;
}

/**
 * Returns an XLSX file with one row for each turn. Import recognizes its column names.
 * @param {object[]} turnStates
 * @param {object} context See `useTurnExport`.
 * @returns {Promise<{fileName: string, mimeType: string, bytes: Uint8Array}>}
 */
export async function buildSpreadsheet(turnStates, context) {
  const { t, title, today } = context;
  const columns = [
    ...TURN_COLUMNS,
    ...(turnStates.some(({ turn }) => !isTurnClosed(turn)) ? ACTIVE_TURN_COLUMNS : []),
    ...(turnStates.some(({ turn }) => isTurnClosed(turn)) ? CLOSED_TURN_COLUMNS : []),
  ];
  const headerRow = columns.map((column) => ({
    value: t(`exporting:columns.${column}`),
    fontWeight: 'bold',
  }));
  const turnRows = turnStates.map((turnState) => {
    const cellsByColumn = createCellsByColumn(turnState, context);
    return columns.map((column) => cellsByColumn[column] ?? null);
  });

  const buffer = await writeExcelFile([headerRow, ...turnRows], {
    sheet: t('exporting:sheetName'),
    columns: columns.map((column) => ({ width: WIDTHS_BY_COLUMN[column] ?? DEFAULT_COLUMN_WIDTH })),
    dateFormat: 'yyyy-mm-dd',
    stickyRowsCount: 1,
  }).toArrayBuffer();
  return {
    fileName: buildFileName(title, today),
    mimeType: XLSX_MIME_TYPE,
    bytes: new Uint8Array(buffer),
  };
}
