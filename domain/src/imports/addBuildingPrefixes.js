import { groupBy } from '../core/groupBy.js';
import { getImportKey } from './fields.js';

function getPrefixedUnit({ building, unit }) {
  return `${building}-${unit}`;
}

/**
 * Labels unit `101` of building `B` as `B-101` when a turn already has that label, or when the file
 * has a `101` in another building. A row that was imported under its plain label keeps that label.
 * @param {{row: object, property?: object}[]} entries
 * @param {Map<string, object[]>} turnStatesByKey Keyed by `getImportKey`.
 */
export function addBuildingPrefixes(entries, turnStatesByKey) {
  const entriesByKey = groupBy(entries, ({ row, property }) =>
    getImportKey(property?.id, row.unit),
  );
  return [...entriesByKey].flatMap(([key, unitEntries]) => {
    const buildings = new Set(unitEntries.map(({ row }) => row.building));
    const moveOutDates = (turnStatesByKey.get(key) ?? []).map(({ turn }) => turn.moveOutDate);
    const hasPrefixedTurn = ({ row, property }) =>
      turnStatesByKey.has(getImportKey(property?.id, getPrefixedUnit(row)));
    const plainEntry = unitEntries.find(
      (entry) =>
        !hasPrefixedTurn(entry) &&
        (buildings.size === 1 || moveOutDates.includes(entry.row.moveOutDate)),
    );

    return unitEntries.map(({ row, property }) => {
      const isPlain = !row.building || row.building === plainEntry?.row.building;
      return { row: isPlain ? row : { ...row, unit: getPrefixedUnit(row) }, property };
    });
  });
}
