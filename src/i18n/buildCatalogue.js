/** Adds the `errors` object of each feature's namespace to the `errors` namespace, where `translateError` looks. */
export function buildCatalogue(namespaces) {
  const featureErrors = Object.values(namespaces).map((namespace) => namespace.errors);
  return { ...namespaces, errors: Object.assign({}, namespaces.errors, ...featureErrors) };
}
