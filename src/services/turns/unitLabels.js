import { DomainError, getUnitKey, removeUnitPrefix } from '@keyturn/domain';

const UNIT_SEPARATOR_PATTERN = /[,;\t\r\n]/;

/** Returns the distinct unit labels of a typed list or pasted spreadsheet cells. A label may contain spaces. */
export function splitUnitLabels(text) {
  const unitsByKey = new Map();
  for (const cell of text.split(UNIT_SEPARATOR_PATTERN)) {
    const unit = removeUnitPrefix(cell.trim());
    const key = unit.toLowerCase();
    if (unit !== '' && !unitsByKey.has(key)) unitsByKey.set(key, unit);
  }
  return [...unitsByKey.values()];
}

/** Whether the label `unit` contains the typed `query`, ignoring letter case and a prefix such as "Unit". */
export function matchesUnitQuery(unit, query) {
  return unit.toLowerCase().includes(removeUnitPrefix(query.trim()).toLowerCase());
}

/** Returns those of `units` that have a turn in `activeTurnStates` at the property. */
export function listUnitsWithActiveTurn(activeTurnStates, propertyId, units) {
  const activeUnitKeys = new Set(activeTurnStates.map(({ turn }) => getUnitKey(turn)));
  return units.filter((unit) => activeUnitKeys.has(getUnitKey({ propertyId, unit })));
}

/**
 * Throws `unit_has_active_turn` for the `unit` field. Only forms apply this rule: the server accepts
 * a duplicate, since two members can create one offline.
 */
export function assertNoActiveTurn(activeTurnStates, propertyId, units) {
  const duplicateUnits = listUnitsWithActiveTurn(activeTurnStates, propertyId, units).join(', ');
  if (duplicateUnits !== '') {
    throw new DomainError(
      'unit_has_active_turn',
      `Units ${duplicateUnits} of property ${propertyId} have an active turn`,
      { field: 'unit', units: duplicateUnits },
    );
  }
}
