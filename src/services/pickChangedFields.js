/**
 * Returns the entries of `values` that differ from `initialValues`. An edit sends only these, so
 * that it does not overwrite what another member changed meanwhile.
 */
export function pickChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValues[field]),
  );
}
