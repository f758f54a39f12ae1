import { listResults } from '../src/index.js';
import { buildChecklistItem, buildPhotoEvidence } from './support/argumentBuilders.js';
import { createTestWorkspace, EARLIER, NOW } from './support/createTestWorkspace.js';
import { buildInspection } from './support/inspectionBuilders.js';

let workspace;

beforeEach(() => {
  workspace = createTestWorkspace();
});

function recordInspection(items, options) {
  const inspection = buildInspection('turn', items, options);
  for (const { type, args } of inspection.mutations) workspace.applyMutation('tech', type, args);
  return inspection;
}

const recordDraft = (items) => recordInspection(items, { isDraft: true });
const listResultValues = (inspectionId) =>
  listResults(workspace.getTurnState(), inspectionId).map(({ result }) => result);

describe('startInspection', () => {
  it.each([
    ['final', 'inspection'],
    ['moveOut', 'notStarted'],
  ])('of kind %s leaves the turn in the phase %s', (kind, phase) => {
    recordInspection([{}], { kind, isDraft: true });

    expect(workspace.getTurn().phase).toBe(phase);
  });

  it.each([
    ['no items', [], 'inspection_empty'],
    ['the id of a punch item', [buildChecklistItem({ id: 'photoItem' })], 'duplicate_id'],
  ])('rejects results with %s', (_description, results, code) => {
    expect(workspace.getRejectionCode('tech', 'startInspection', { id: 'draft', results })).toBe(
      code,
    );
  });
});

describe('passInspectionResults', () => {
  it('skips items that have a result or require a photo', () => {
    const draft = recordDraft([{}, { result: 'fail' }, { photoRequired: true }]);

    workspace.applyMutation('tech', 'passInspectionResults', draft);

    expect(listResultValues(draft.inspectionId)).toEqual(['pass', 'fail', 'unset']);
  });

  it('loses to an earlier explicit result from another device', () => {
    const draft = recordDraft([{ id: 'result' }]);
    workspace.applyMutation('tech', 'passInspectionResults', draft);

    workspace.applyMutation(
      'sm',
      'updateInspectionResult',
      { resultId: 'result', fields: { result: 'fail' } },
      EARLIER,
    );

    expect(listResultValues(draft.inspectionId)).toEqual(['fail']);
  });
});

describe('finishInspection', () => {
  it.each([
    [{}, 'inspection_incomplete'],
    [{ photoRequired: true, result: 'pass' }, 'inspection_incomplete'],
    [{ photoRequired: true, result: 'pass', photoCount: 1 }, null],
    [{ photoRequired: true, result: 'na' }, null],
  ])('with the item %j gives the rejection %p', (item, code) => {
    expect(workspace.getRejectionCode('tech', 'finishInspection', recordDraft([item]))).toBe(code);
  });

  it('does not count a removed photo', () => {
    const draft = recordDraft([{ photoRequired: true, result: 'pass', photoCount: 1 }]);

    workspace.applyMutation('tech', 'removeInspectionPhoto', { evidenceId: draft.photos[0].id });

    expect(workspace.getRejectionCode('tech', 'finishInspection', draft)).toBe(
      'inspection_incomplete',
    );
  });

  it('adds one punch item for each failure', () => {
    const draft = recordDraft([{ result: 'pass' }, { id: 'oven', label: 'Oven', result: 'fail' }]);

    expect(workspace.applyMutation('tech', 'finishInspection', draft)).toMatchObject({
      inspections: [{ state: 'finished', finishedBy: 'tech', finishedAt: NOW }],
      punchItems: [
        { id: 'oven:rework', sourceResultId: 'oven', label: 'Oven', done: false, order: 2 },
      ],
      activityEntries: [{ payload: { itemCount: 2, failCount: 1 } }],
    });
  });

  it('notifies the SM of a late failure, and changes no phase or item of the closed turn', () => {
    workspace.finishPunchWork();
    workspace.markReady();

    const changes = workspace.applyMutation(
      'tech',
      'finishInspection',
      recordDraft([{ result: 'fail' }]),
    );

    expect(changes.notifications).toMatchObject([{ memberId: 'sm', type: 'lateInspectionFailed' }]);
    expect(workspace.getTurnState()).toMatchObject({
      turn: { phase: 'ready' },
      punchItems: [{ done: true }, { done: true }],
    });
  });
});

describe.each([
  ['finishInspection', 'inspection_finished'],
  ['discardInspection', 'inspection_discarded'],
])('after %s', (closingType, code) => {
  it.each([
    ['updateInspectionResult', { fields: { result: 'fail' } }],
    ['addInspectionPhoto', { evidence: buildPhotoEvidence() }],
    ['discardInspection', {}],
  ])('%s is rejected', (type, args) => {
    const { inspectionId } = recordDraft([{ id: 'result', result: 'pass' }]);
    workspace.applyMutation('tech', closingType, { inspectionId });

    expect(
      workspace.getRejectionCode('tech', type, { inspectionId, resultId: 'result', ...args }),
    ).toBe(code);
  });
});

describe('recheckInspection', () => {
  const buildArgs = ({ inspectionId }) => ({ id: 'recheck', sourceInspectionId: inspectionId });

  it('opens only the failed items', () => {
    const source = recordInspection([{ result: 'pass' }, { result: 'fail' }, { result: 'na' }]);

    workspace.applyMutation('tech', 'recheckInspection', buildArgs(source));

    expect(listResultValues('recheck')).toEqual(['pass', 'unset', 'na']);
  });

  it('carries over the photo of a passed item', () => {
    const source = recordInspection([{ result: 'pass', photoRequired: true, photoCount: 1 }]);

    workspace.applyMutation('tech', 'recheckInspection', buildArgs(source));

    expect(
      workspace.getRejectionCode('tech', 'finishInspection', { inspectionId: 'recheck' }),
    ).toBeNull();
  });

  it('rejects a source that is a draft', () => {
    expect(
      workspace.getRejectionCode('tech', 'recheckInspection', buildArgs(recordDraft([{}]))),
    ).toBe('inspection_incomplete');
  });
});

it('removeInspectionPhoto cannot remove the evidence of a punch item', () => {
  workspace.finishPunchWork();

  expect(
    workspace.getRejectionCode('tech', 'removeInspectionPhoto', { evidenceId: 'firstPhoto' }),
  ).toBe('not_found');
});
