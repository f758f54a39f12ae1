import { getInspectionStatus, getNextInspectionStep } from '../src/index.js';
import { createTestWorkspace } from './support/createTestWorkspace.js';
import { buildInspection } from './support/inspectionBuilders.js';

let workspace;

beforeEach(() => {
  workspace = createTestWorkspace();
});

function recordInspection(items, options) {
  const { inspectionId, mutations } = buildInspection('turn', items, options);
  for (const { type, args } of mutations) workspace.applyMutation('tech', type, args);
  return inspectionId;
}

describe('getNextInspectionStep', () => {
  it.each([
    ['continue', 'fail', { kind: 'final', isDraft: true }],
    ['recheck', 'fail', { kind: 'final' }],
    ['review', 'pass', { kind: 'final' }],
    ['review', 'fail', { kind: 'moveOut' }],
  ])('is %s after a %s in %j', (expected, result, options) => {
    recordInspection([{ result }], options);

    expect(getNextInspectionStep(workspace.getTurnState(), options.kind).step).toBe(expected);
  });

  it('is start after a draft is discarded', () => {
    const inspectionId = recordInspection([{}], { isDraft: true });

    workspace.applyMutation('tech', 'discardInspection', { inspectionId });

    expect(getNextInspectionStep(workspace.getTurnState(), 'final').step).toBe('start');
  });
});

describe('getInspectionStatus', () => {
  const getStatus = (today) => getInspectionStatus(workspace.getTurnState(), today);

  it('is due from the ready date on while punch items are open', () => {
    expect(['2027-03-06', '2027-03-07'].map(getStatus)).toEqual(['upcoming', 'due']);
  });

  it('is due from the move-out on when no punch item is open', () => {
    for (const itemId of ['plainItem', 'photoItem'])
      workspace.applyMutation('sm', 'removePunchItem', { itemId });

    expect(['2027-02-27', '2027-02-28'].map(getStatus)).toEqual(['upcoming', 'due']);
  });

  it.each([
    ['passed', 'pass'],
    ['due', 'fail'],
  ])('is %s after a final inspection with a %s', (expected, result) => {
    recordInspection([{ result }]);

    expect(getStatus('2027-03-01')).toBe(expected);
  });
});
