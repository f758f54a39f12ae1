import { createTurnState, createWorkspaceState, runMutation } from '../../src/index.js';

function importDates(fields, { turnFields, extensionRequests = [], role = 'SM' } = {}) {
  const turn = {
    id: 'turn-1',
    phase: 'notStarted',
    moveOutDate: '2027-01-31',
    readyDate: '2027-02-07',
    originalReadyDate: '2027-02-07',
    moveInDate: null,
    ...turnFields,
  };
  return runMutation(
    {
      id: 'mutation-1',
      type: 'importTurnDates',
      args: { turnId: 'turn-1', fields, reason: 'Imported' },
    },
    {
      workspaceState: createWorkspaceState(),
      getTurnState: () => ({ ...createTurnState(turn), extensionRequests }),
    },
    {
      actor: { id: 'member-1', name: 'Marcus Bell', role },
      occurredAt: '2027-01-12T15:00:00.000Z',
    },
  );
}

it('replaces the original ready date of a turn that has not started', () => {
  const { turns } = importDates({ readyDate: '2027-02-13' });

  expect(turns).toMatchObject([{ readyDate: '2027-02-13', originalReadyDate: '2027-02-13' }]);
});

it('keeps the original ready date of a started turn', () => {
  const { turns } = importDates(
    { readyDate: '2027-02-13' },
    { turnFields: { phase: 'inProgress' } },
  );

  expect(turns).toMatchObject([{ readyDate: '2027-02-13', originalReadyDate: '2027-02-07' }]);
});

it('logs a changed ready date with the reason', () => {
  const { activityEntries } = importDates({ readyDate: '2027-02-13' });

  expect(activityEntries).toMatchObject([
    {
      type: 'dateChanged',
      payload: { fromDate: '2027-02-07', toDate: '2027-02-13', reason: 'Imported' },
    },
  ]);
});

it('applies the other dates but not the ready date after a manager postponed it', () => {
  const { turns } = importDates(
    { readyDate: '2027-02-08', moveInDate: '2027-02-20' },
    { turnFields: { readyDate: '2027-02-10' } },
  );

  expect(turns).toMatchObject([
    { readyDate: '2027-02-10', originalReadyDate: '2027-02-07', moveInDate: '2027-02-20' },
  ]);
});

it('changes nothing when the only date is a ready date with an approved extension', () => {
  expect(
    importDates({ readyDate: '2027-02-13' }, { extensionRequests: [{ status: 'approved' }] }),
  ).toEqual({});
});

it.each([
  ['turn_closed', { moveInDate: '2027-02-20' }, { turnFields: { phase: 'ready' } }],
  ['ready_before_move_out', { moveOutDate: '2027-02-20' }, {}],
  ['forbidden', { moveInDate: '2027-02-20' }, { role: 'Tech' }],
])('rejects with %s', (code, fields, options) => {
  expect(() => importDates(fields, options)).toThrow(expect.objectContaining({ code }));
});
