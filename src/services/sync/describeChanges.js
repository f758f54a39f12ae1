import { findRow } from '@keyturn/domain';

/**
 * @typedef {object} ChangeDescription Names a queued change, even after its turn is no longer visible.
 * @property {string|null} turnId
 * @property {string|null} unit
 * @property {string|null} propertyName
 * @property {string|null} subject The label or name of the item, vendor or property that changed.
 */

function findSubject(changes, turnState) {
  const [evidence] = changes.evidence ?? [];
  const items = evidence ? [...turnState.punchItems, ...turnState.inspectionResults] : [];
  const [row] = changes.inspections
    ? []
    : (changes.inspectionResults ??
      changes.templateItems ??
      changes.properties ??
      changes.vendors ??
      []);
  const payload = changes.activityEntries?.[0]?.payload;
  return (
    findRow(items, evidence?.itemId)?.label ??
    row?.label ??
    row?.name ??
    payload?.label ??
    payload?.vendorName ??
    null
  );
}

/** @returns {ChangeDescription} */
export function describeChanges(changes, workspaceState, turnState) {
  const turn = turnState?.turn;
  return {
    turnId: turn?.id ?? null,
    unit: turn?.unit ?? null,
    propertyName: findRow(workspaceState.properties, turn?.propertyId)?.name ?? null,
    subject: findSubject(changes, turnState),
  };
}
