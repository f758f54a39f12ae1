function isWinningEdit(lastWrite, { actor, occurredAt }) {
  return !lastWrite || lastWrite.memberId === actor.id || lastWrite.at <= occurredAt;
}

/**
 * Applies `fields` to `row`, last writer wins per field. `row.fieldWrites` records the author and
 * time of each field's value. It is never synced, so on the phone a local edit always wins.
 * @returns {{row: object, changedFields: Record<string, {from: *, to: *}>}}
 */
export function applyFieldEdits(row, fields, context) {
  const editedRow = { ...row, fieldWrites: { ...row.fieldWrites } };
  const changedFields = {};
  for (const [field, value] of Object.entries(fields)) {
    if (!isWinningEdit(row.fieldWrites?.[field], context)) continue;
    editedRow[field] = value;
    editedRow.fieldWrites[field] = { at: context.occurredAt, memberId: context.actor.id };
    if (row[field] !== value) changedFields[field] = { from: row[field], to: value };
  }
  return { row: editedRow, changedFields };
}
