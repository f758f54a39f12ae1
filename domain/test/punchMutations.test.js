import { getPunchProgress, listItemEvidence } from '../src/index.js';
import { buildChecklistItem } from './support/argumentBuilders.js';
import { createTestWorkspace, EARLIER, NOW } from './support/createTestWorkspace.js';

const PHOTO = { id: 'photo', type: 'photo' };

let workspace;

beforeEach(() => {
  workspace = createTestWorkspace();
});

function completeItem(memberId, itemId, evidence) {
  return workspace.applyMutation(memberId, 'completePunchItem', {
    itemId,
    reopenCount: 0,
    evidence,
  });
}

describe('completePunchItem', () => {
  it('records who completed the item and when', () => {
    completeItem('tech', 'plainItem');

    expect(workspace.getRow('punchItems', 'plainItem')).toMatchObject({
      done: true,
      doneBy: 'tech',
      doneAt: NOW,
    });
  });

  it('moves a turn that is not started to inProgress', () => {
    expect(completeItem('tech', 'plainItem')).toMatchObject({
      turns: [{ phase: 'inProgress' }],
      activityEntries: [{ type: 'punchDone' }, { type: 'phaseChanged' }],
    });
  });

  it('links a photo, which is not uploaded yet whatever the arguments claim', () => {
    expect(completeItem('tech', 'photoItem', { ...PHOTO, uploadState: 'uploaded' })).toMatchObject({
      punchItems: [{ done: true, evidenceId: 'photo' }],
      evidence: [{ itemId: 'photoItem', uploadState: 'local', createdBy: 'tech' }],
    });
  });

  it('logs a preset reason', () => {
    const evidence = { id: 'reason', type: 'reason', reasonCode: 'notAccessible' };

    const [entry] = completeItem('tech', 'photoItem', evidence).activityEntries;

    expect(entry.payload).toMatchObject({ label: 'Check for leaks', reasonCode: 'notAccessible' });
  });

  it.each([
    [undefined, 'evidence_required'],
    [{ id: 'a', type: 'reason' }, 'invalid_argument'],
    [{ id: 'a', type: 'reason', reasonCode: 'other', note: ' Gone ' }, 'reason_note_too_short'],
    [{ id: 'a', type: 'reason', reasonCode: 'other', note: 'Stuck' }, null],
  ])('with evidence %j for a photo-required item gives the rejection %p', (evidence, code) => {
    const args = { itemId: 'photoItem', reopenCount: 0, evidence };

    expect(workspace.getRejectionCode('tech', 'completePunchItem', args)).toBe(code);
  });

  it('ignores a second completion without evidence', () => {
    completeItem('tech', 'plainItem');

    expect(completeItem('sm', 'plainItem')).toEqual({});
  });

  it.each([
    ['someone else completed the item', () => completeItem('sm', 'plainItem')],
    [
      'the item was removed',
      () => workspace.applyMutation('sm', 'removePunchItem', { itemId: 'plainItem' }),
    ],
    ['the turn was closed', () => workspace.applyMutation('pm', 'cancelTurn')],
    [
      'the item was reopened',
      () => {
        completeItem('sm', 'plainItem');
        workspace.applyMutation('sm', 'reopenPunchItem', { itemId: 'plainItem' });
      },
    ],
  ])('only stores and logs the evidence when meanwhile %s', (_description, supersedeCompletion) => {
    supersedeCompletion();

    expect(completeItem('tech', 'plainItem', PHOTO)).toEqual({
      evidence: [expect.objectContaining({ id: 'photo' })],
      activityEntries: [expect.objectContaining({ type: 'evidence' })],
    });
  });
});

describe('addEvidence', () => {
  beforeEach(() => workspace.finishPunchWork());

  it('lists the evidence of an item by the time it was recorded', () => {
    workspace.applyMutation('sm', 'addEvidence', { itemId: 'photoItem', evidence: PHOTO }, EARLIER);

    expect(listItemEvidence(workspace.getTurnState(), 'photoItem')).toMatchObject([
      { id: 'photo' },
      { id: 'firstPhoto' },
    ]);
  });

  it('cannot overwrite other evidence', () => {
    const args = { itemId: 'plainItem', evidence: { ...PHOTO, id: 'firstPhoto' } };

    expect(workspace.getRejectionCode('sm', 'addEvidence', args)).toBe('duplicate_id');
  });
});

describe('markUploadFailed', () => {
  const args = { evidenceId: 'photo' };

  it("sets the upload state of the member's own photo to failed", () => {
    completeItem('tech', 'photoItem', PHOTO);

    workspace.applyMutation('tech', 'markUploadFailed', args);

    expect(workspace.getTurnState().evidence).toMatchObject([{ uploadState: 'failed' }]);
  });

  it('rejects the photo of another member', () => {
    completeItem('tech', 'photoItem', PHOTO);

    expect(workspace.getRejectionCode('pm', 'markUploadFailed', args)).toBe('forbidden');
  });

  it('leaves evidence that awaits no upload unchanged', () => {
    completeItem('tech', 'photoItem', {
      id: 'reason',
      type: 'reason',
      reasonCode: 'notAccessible',
    });

    workspace.applyMutation('tech', 'markUploadFailed', { evidenceId: 'reason' });

    expect(workspace.getTurnState().evidence).toMatchObject([{ uploadState: null }]);
  });
});

describe('reopenPunchItem', () => {
  const reopenItem = () =>
    workspace.applyMutation('sm', 'reopenPunchItem', { itemId: 'photoItem' });

  it('opens the item, keeps its evidence and logs it', () => {
    workspace.finishPunchWork();

    expect(reopenItem()).toMatchObject({
      punchItems: [{ done: false, doneBy: null, evidenceId: 'firstPhoto', reopenCount: 1 }],
      activityEntries: [{ type: 'punchReopened' }],
    });
  });

  it('returns a ready turn to the phase punch', () => {
    workspace.finishPunchWork();
    workspace.markReady();

    expect(reopenItem().turns).toMatchObject([{ phase: 'punch', readyAt: null, closedAt: null }]);
  });

  it('ignores an open item', () => {
    expect(reopenItem()).toEqual({});
  });
});

describe('addPunchItem', () => {
  it('appends the item and logs it', () => {
    expect(workspace.applyMutation('tech', 'addPunchItem', buildChecklistItem())).toMatchObject({
      punchItems: [{ order: 2, done: false }],
      activityEntries: [{ type: 'punchAdded' }],
    });
  });

  it.each(['plainItem', 'result'])('cannot reuse the id of the row %s', (id) => {
    const results = [buildChecklistItem({ id: 'result' })];
    workspace.applyMutation('tech', 'startInspection', { id: 'inspection', results });

    expect(workspace.getRejectionCode('tech', 'addPunchItem', buildChecklistItem({ id }))).toBe(
      'duplicate_id',
    );
  });

  it('stops at 500 items', () => {
    for (let itemCount = 2; itemCount < 500; itemCount += 1) {
      workspace.applyMutation('tech', 'addPunchItem', buildChecklistItem());
    }

    expect(workspace.getRejectionCode('tech', 'addPunchItem', buildChecklistItem())).toBe(
      'too_many_items',
    );
  });
});

describe('removePunchItem', () => {
  const removeItem = () =>
    workspace.applyMutation('sm', 'removePunchItem', { itemId: 'photoItem' });

  it('takes the item out of the progress', () => {
    completeItem('tech', 'plainItem');

    removeItem();

    expect(getPunchProgress(workspace.getTurnState())).toEqual({ doneCount: 1, itemCount: 1 });
  });

  it('logs a repeated removal once', () => {
    expect(removeItem().activityEntries).toMatchObject([{ type: 'punchRemoved' }]);
    expect(removeItem()).toEqual({});
  });
});
