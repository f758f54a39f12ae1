import fc from 'fast-check';

// An index wraps around the list that it selects from.
const indexArbitrary = fc.noBias(fc.nat({ max: 9999 }));

function createStepArbitrary(kind, fields) {
  const model = { kind: fc.constant(kind), deviceIndex: indexArbitrary, ...fields };
  return fc.record(model, { noNullPrototype: true });
}

const workStep = createStepArbitrary('work', {
  seed: indexArbitrary,
  taskCount: fc.integer({ min: 1, max: 3 }),
});
const onlineWorkStep = createStepArbitrary('workOnline', { seed: indexArbitrary });
const managerStep = createStepArbitrary('manageTurn', { seed: indexArbitrary });
const scopeStep = createStepArbitrary('changeScope', { scopeIndex: indexArbitrary });

/** What happens to each request in turn. A step runs on another device just before the request. */
const networkEvents = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.constant('deliver') },
    { weight: 2, arbitrary: fc.constant('loseRequest') },
    { weight: 4, arbitrary: fc.constant('loseResponse') },
    { weight: 2, arbitrary: onlineWorkStep },
    { weight: 2, arbitrary: managerStep },
    { weight: 1, arbitrary: scopeStep },
  ),
  { maxLength: 3 },
);

const stepArbitrary = fc.oneof(
  { weight: 12, arbitrary: workStep },
  { weight: 4, arbitrary: onlineWorkStep },
  { weight: 4, arbitrary: managerStep },
  { weight: 10, arbitrary: createStepArbitrary('sync', { networkEvents }) },
  { weight: 2, arbitrary: scopeStep },
  { weight: 2, arbitrary: createStepArbitrary('restart') },
  { weight: 2, arbitrary: createStepArbitrary('retryRejected') },
  { weight: 1, arbitrary: createStepArbitrary('undo', { seed: indexArbitrary }) },
  {
    weight: 1,
    arbitrary: createStepArbitrary('skewClock', { hours: fc.integer({ min: -48, max: 48 }) }),
  },
  { weight: 1, arbitrary: createStepArbitrary('install', { networkEvents }) },
  { weight: 1, arbitrary: createStepArbitrary('loadSummaries') },
);

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
