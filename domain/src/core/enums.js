export const ROLES = ['PM', 'SM', 'RM', 'Tech', 'Vendor'];
export const SUBSCRIPTION_STATES = ['trial', 'active', 'lapsed'];
export const LOCALES = ['en', 'es'];

export const ACTIVE_PHASES = ['notStarted', 'inProgress', 'punch', 'inspection'];
/** The phases that a turn steps through, in order. */
export const PHASE_SEQUENCE = [...ACTIVE_PHASES, 'ready'];

export const TEMPLATE_KINDS = ['punch', 'inspection'];
export const EVIDENCE_TYPES = ['photo', 'reason'];
export const REASON_CODES = ['doneBeforeTurn', 'notAccessible', 'notApplicable', 'other'];

export const TRADES = ['cleaning', 'carpet', 'paint', 'pest', 'hvac', 'other'];
/** The statuses that a vendor assignment steps through, in order. */
export const VENDOR_STATUSES = ['notContacted', 'contacted', 'confirmed', 'completed'];

export const EXTENSION_DECISIONS = ['approve', 'reject', 'escalate'];

export const INSPECTION_KINDS = ['final', 'moveOut'];
export const INSPECTION_RESULTS = ['pass', 'fail', 'na', 'unset'];

export const ACTIVITY_TYPES = [
  'turnCreated',
  'turnEdited',
  'phaseChanged',
  'dateChanged',
  'commentAdded',
  'punchDone',
  'punchReopened',
  'punchAdded',
  'punchRemoved',
  'evidence',
  'vendorAssigned',
  'vendorStatus',
  'vendorEdited',
  'vendorRemoved',
  'extensionRequested',
  'extensionDecided',
  'inspectionStarted',
  'inspectionFinished',
  'inspectionDiscarded',
];

export const NOTIFICATION_TYPES = [
  'turnAssigned',
  'turnReady',
  'jobAssigned',
  'vendorStalled',
  'extensionRequested',
  'extensionEscalated',
  'extensionDecided',
  'lateInspectionFailed',
];

export const SUBSCRIPTION_PRODUCT_IDS = { monthly: 'keyturn_monthly', yearly: 'keyturn_yearly' };
