import { ACTIVITY_TYPES } from '@keyturn/domain';
import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';
import { describeActivity } from './describeActivity';

const ITEM = { label: 'Rekey door' };
const JOB = { vendorName: 'Brightline', trade: 'paint' };
const REQUEST = { proposedDate: '2027-01-17' };

/** The type, the expected title, details and note, and the payload. */
const CASES = [
  [
    'turnCreated',
    'Turn created with 40 punch items / Move-out Jan 7, ready by Jan 14',
    { moveOutDate: '2027-01-07', readyDate: '2027-01-14', itemCount: 40 },
  ],
  [
    'turnEdited',
    'Assigned to Dana Wells',
    { changedFields: { techId: { from: null, to: 'dana' } }, techName: 'Dana Wells' },
  ],
  [
    'turnEdited',
    'Tech unassigned',
    { changedFields: { techId: { from: 'dana', to: null } }, techName: null },
  ],
  [
    'turnEdited',
    'Access note changed / Lockbox 4471',
    { changedFields: { accessNote: { from: '', to: 'Lockbox 4471' } } },
  ],
  [
    'turnEdited',
    'Turn details changed / Unit changed from 24 to 204 / Move-out changed to Jan 8 / Move-in date removed',
    {
      changedFields: {
        unit: { from: '24', to: '204' },
        moveOutDate: { from: '2027-01-07', to: '2027-01-08' },
        moveInDate: { from: '2027-01-20', to: null },
      },
    },
  ],
  ['phaseChanged', 'Moved to Punch', { fromPhase: 'inProgress', toPhase: 'punch' }],
  ['phaseChanged', 'Moved back to Punch', { fromPhase: 'inspection', toPhase: 'punch' }],
  ['phaseChanged', 'Turn reopened and moved to Punch', { fromPhase: 'ready', toPhase: 'punch' }],
  ['phaseChanged', 'Turn cancelled', { fromPhase: 'punch', toPhase: 'cancelled' }],
  ['phaseChanged', 'Marked ready', { toPhase: 'ready', withoutInspection: false }],
  [
    'phaseChanged',
    'Marked ready without an inspection',
    { toPhase: 'ready', withoutInspection: true },
  ],
  [
    'dateChanged',
    'Ready date: Jan 12 → Jan 14 / Wet subfloor',
    { fromDate: '2027-01-12', toDate: '2027-01-14', reason: 'Wet subfloor' },
  ],
  ['commentAdded', 'Comment added / Keys are back', { text: 'Keys are back' }],
  ['punchDone', 'Done: Rekey door / Two keys', { ...ITEM, note: 'Two keys' }],
  ['punchReopened', 'Reopened: Rekey door', ITEM],
  ['punchAdded', 'Item added: Rekey door', ITEM],
  ['punchRemoved', 'Item removed: Rekey door', ITEM],
  ['evidence', 'Photo proof added: Rekey door', { ...ITEM, reasonCode: null }],
  ['evidence', 'Reason added: Rekey door', { ...ITEM, reasonCode: 'notAccessible' }],
  [
    'vendorAssigned',
    'Brightline was assigned / Paint · Scheduled for Jan 13',
    { ...JOB, scheduledDate: '2027-01-13' },
  ],
  [
    'vendorStatus',
    'Brightline was contacted',
    { ...JOB, fromStatus: 'notContacted', toStatus: 'contacted' },
  ],
  [
    'vendorStatus',
    'Brightline confirmed',
    { ...JOB, fromStatus: 'contacted', toStatus: 'confirmed' },
  ],
  [
    'vendorStatus',
    'Brightline completed the job',
    { ...JOB, fromStatus: 'confirmed', toStatus: 'completed' },
  ],
  [
    'vendorStatus',
    'Brightline was moved back to Contacted',
    { ...JOB, fromStatus: 'confirmed', toStatus: 'contacted' },
  ],
  [
    'vendorEdited',
    'Job changed for Brightline / No date scheduled / Scope of work changed / Two coats',
    { ...JOB, changedFields: { scheduledDate: { to: null }, note: { to: 'Two coats' } } },
  ],
  ['vendorRemoved', 'Brightline was removed / Paint', JOB],
  [
    'extensionRequested',
    'Extension to Jan 17 requested / Late countertop',
    { ...REQUEST, reason: 'Late countertop' },
  ],
  ['extensionDecided', 'Extension to Jan 17 approved', { ...REQUEST, status: 'approved' }],
  ['extensionDecided', 'Extension to Jan 17 escalated', { ...REQUEST, status: 'escalated' }],
  ['extensionDecided', 'Extension to Jan 17 withdrawn', { ...REQUEST, status: 'withdrawn' }],
  [
    'extensionDecided',
    'Extension to Jan 17 rejected / Move-in is fixed',
    { ...REQUEST, status: 'rejected', note: 'Move-in is fixed' },
  ],
  ['inspectionStarted', 'Move-out inspection started', { kind: 'moveOut' }],
  [
    'inspectionFinished',
    'Final inspection finished / 2 of 25 failed',
    { kind: 'final', itemCount: 25, failCount: 2 },
  ],
  [
    'inspectionFinished',
    'Final inspection finished / Nothing failed',
    { kind: 'final', itemCount: 25, failCount: 0 },
  ],
  ['inspectionDiscarded', 'Final inspection discarded', { kind: 'final' }],
];

function getEntryText(type, payload) {
  const { t } = createI18n('en');
  const { formatDate } = createFormatters({ t, language: 'en', today: '2027-01-12' });
  const { title, details = [], note } = describeActivity({ type, payload }, { t, formatDate });
  return [title, ...details, note].filter(Boolean).join(' / ');
}

it.each(CASES)('describes %s as "%s"', (type, expectedText, payload) => {
  expect(getEntryText(type, payload)).toBe(expectedText);
});

it('has a case for every activity type', () => {
  const testedTypes = CASES.map(([type]) => type);

  expect(ACTIVITY_TYPES.filter((type) => !testedTypes.includes(type))).toEqual([]);
});

it('asks for an app update when the type is unknown', () => {
  expect(getEntryText('invoiceApproved', {})).toBe('Update Keyturn to see this change');
});
