import fc from 'fast-check';

export const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.MALFORMED_RUNS ?? 25),
  seed: Number(process.env.MALFORMED_SEED ?? 1),
};

const BOUNDARY_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 1e308, [], {}, [null], [[]]],
  ...['', ' ', '\0', 'a\0b', '\ud83d', '%', "'; --", '__proto__', '../a', 'a:0', 'a'.repeat(5000)],
  ...['0000-01-01', '1900-01-01', '2199-12-31', '2027-02-30'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['00000000-0000-0000-0000-000000000000', { toString: null }, { length: 1e9 }],
];

/** Returns an arbitrary of any value. `knownValues`, such as the ids of other rows, pass validation. */
export function createValueArbitrary(knownValues) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.noBias(fc.constantFrom(...BOUNDARY_VALUES)) },
    { weight: 2, arbitrary: fc.noBias(fc.constantFrom(...knownValues)) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) },
  );
}

function listPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((keys) => [key, ...keys]))];
}

function replaceAtPath(value, [key, ...otherKeys], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(copy[key], otherKeys, replacement);
  return copy;
}

/** Returns an arbitrary of copies of `validValue` with up to three parts replaced or removed. */
export function corruptValue(validValue, knownValues) {
  const editArbitrary = fc.tuple(
    fc.noBias(fc.constantFrom(...listPaths(validValue))),
    createValueArbitrary(knownValues),
  );
  return fc
    .array(editArbitrary, { minLength: 1, maxLength: 3 })
    .map((edits) => edits.reduce((value, edit) => replaceAtPath(value, ...edit), validValue));
}

/** Returns every copy of `validValue` with exactly one part replaced by a boundary value. */
export function listBoundaryVariants(validValue) {
  return listPaths(validValue).flatMap((keys) =>
    BOUNDARY_VALUES.map((replacement) => replaceAtPath(validValue, keys, replacement)),
  );
}
