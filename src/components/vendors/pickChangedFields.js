/**
 * Returns the `values` that the user changed, so that a save keeps other members' edits of the rest.
 * @param {object} values
 * @param {object} initialValues The values at the time when the form opened.
 */
export function pickChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValues[field]),
  );
}
