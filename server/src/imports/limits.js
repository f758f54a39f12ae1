import { DomainError, LIMITS } from '@keyturn/domain';

/** The header starts within this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 15;

/** Allows a blank or section row for each unit row. */
export const MAX_SHEET_ROW_COUNT = 2 * (LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT);

export function createRowLimitError() {
  return new DomainError('import_too_many_rows', `The file exceeds ${LIMITS.importRowCount} rows`, {
    limit: LIMITS.importRowCount,
  });
}
