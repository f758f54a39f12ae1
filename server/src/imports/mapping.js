import { DomainError } from '@keyturn/domain';
import { isPossibleStatusName, matchColumnNames } from './columnNames.js';
import { isDateCell } from './dates.js';

/** Chooses each field's column by its name and, for a date, by whether the column holds dates. */
export function suggestMapping(columns, dataRows) {
  const indexesByField = matchColumnNames(columns);
  const hasDates = (index) => dataRows.some((cells) => isDateCell(cells[index]));
  const findDateColumn = (field) =>
    indexesByField[field].find(hasDates) ??
    indexesByField[field].find((index) => !isPossibleStatusName(columns[index])) ??
    null;

  const moveOutDate = findDateColumn('moveOutDate');
  return {
    unit: indexesByField.unit[0] ?? null,
    property: indexesByField.property[0] ?? null,
    building: indexesByField.building[0] ?? null,
    moveOutDate,
    readyDate: findDateColumn('readyDate'),
    moveInDate: findDateColumn('moveInDate'),
    noticeDate:
      indexesByField.noticeDate.find((index) => index !== moveOutDate && hasDates(index)) ?? null,
  };
}

export function assertMappingFits(mapping, columns) {
  for (const [field, index] of Object.entries(mapping)) {
    if (index >= columns.length) {
      throw new DomainError(
        'import_invalid_mapping',
        `mapping.${field} is ${index}, but the file has ${columns.length} columns`,
        { field },
      );
    }
  }
}
