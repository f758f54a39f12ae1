import {
  addDays,
  EXTENSION_DECISIONS,
  findOpenRequest,
  listAssignableTechs,
  listDraftInspections,
  listOpenPunchItems,
  listResults,
  PHASE_SEQUENCE,
  VENDOR_STATUSES,
} from '@keyturn/domain';
import {
  buildChecklistItem,
  buildPropertyArgs,
  buildTurnArgs,
  buildVendorArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';

/**
 * @typedef {object} View What a user sees on one device, and the source of their choices.
 * @property {object} workspaceState
 * @property {object} [turnState] The turn that they have open.
 * @property {<T>(values: T[]) => T|undefined} pick
 * @property {() => string} createId
 */

function buildAction(type, args) {
  const hasPhoto = args.evidence?.type === 'photo';
  return { type, args, photoUri: hasPhoto ? 'file:///cache/camera.jpg' : undefined };
}

function buildChecklist(createId) {
  return [
    buildChecklistItem({ id: createId() }),
    buildChecklistItem({ id: createId(), photoRequired: true, order: 1 }),
  ];
}

export function buildNewTurn(createId, fields) {
  return buildTurnArgs({ id: createId(), punchItems: buildChecklist(createId), ...fields });
}

function listWorkspaceTasks({ workspaceState, pick, createId }) {
  const propertyId = pick(workspaceState.properties)?.id;
  const vendorId = pick(workspaceState.vendors)?.id;
  const itemId = pick(workspaceState.templateItems)?.id;
  const techId = pick([null, ...listAssignableTechs(workspaceState, propertyId)])?.id;
  return Object.entries({
    createTurn: buildNewTurn(createId, { propertyId, techId }),
    createProperty: buildPropertyArgs({ id: createId(), name: createId() }),
    updateProperty: { propertyId, fields: { name: createId() } },
    deleteProperty: { propertyId },
    createTemplateItem: buildChecklistItem({ id: createId(), propertyId, kind: 'punch' }),
    updateTemplateItem: { itemId, fields: { label: createId() } },
    reorderTemplateItems: { itemIds: [itemId] },
    deleteTemplateItem: { itemId },
    createVendor: buildVendorArgs({ id: createId(), name: createId() }),
    updateVendor: { vendorId, fields: { name: createId() } },
    deleteVendor: { vendorId },
    markNotificationsRead: { notificationIds: [pick(workspaceState.notifications)?.id] },
  }).map(([type, args]) => [buildAction(type, args)]);
}

function buildCompletion({ id, photoRequired, reopenCount }, createId) {
  const evidence = photoRequired ? { id: createId(), type: 'photo' } : undefined;
  return ['completePunchItem', { itemId: id, reopenCount, evidence }];
}

function listStatusSteps({ id, status }) {
  const statuses = VENDOR_STATUSES.slice(VENDOR_STATUSES.indexOf(status));
  return statuses
    .slice(1)
    .map((toStatus, index) => [
      'setVendorStatus',
      { assignmentId: id, fromStatus: statuses[index], toStatus },
    ]);
}

function listPhaseSteps({ phase }) {
  const phases = PHASE_SEQUENCE.slice(PHASE_SEQUENCE.indexOf(phase));
  return phases
    .slice(1)
    .map((toPhase, index) => ['setTurnPhase', { fromPhase: phases[index], toPhase }]);
}

function listLifecycleTasks({ workspaceState, turnState, pick, createId }) {
  const { turn } = turnState;
  const techId = pick([null, ...listAssignableTechs(workspaceState, turn.propertyId)])?.id ?? null;
  const laterDate = addDays(turn.readyDate, pick([1, 2, 3]));
  const requestId = findOpenRequest(turnState)?.id;
  return [
    [['addComment', { text: createId() }]],
    [['updateTurn', { fields: { techId } }]],
    [['updateTurn', { fields: { readyDate: laterDate, unit: createId() }, reason: 'Late carpet' }]],
    [['cancelTurn', {}]],
    [['restoreTurn', {}]],
    [['requestExtension', { id: createId(), proposedDate: laterDate, reason: 'Late parts' }]],
    [['withdrawExtension', { requestId }]],
    [['decideExtension', { requestId, decision: pick(EXTENSION_DECISIONS) }]],
    listPhaseSteps(turn).slice(0, 1),
    [
      ...listOpenPunchItems(turnState).map((item) => buildCompletion(item, createId)),
      ...turnState.vendorAssignments.filter(({ deleted }) => !deleted).flatMap(listStatusSteps),
      ...listPhaseSteps(turn),
    ],
  ];
}

function listPunchTasks({ turnState, pick, createId }) {
  const itemId = pick(turnState.punchItems)?.id;
  return [
    ...listOpenPunchItems(turnState).map((item) => [buildCompletion(item, createId)]),
    [['addEvidence', { itemId, evidence: { id: createId(), type: 'photo' } }]],
    [['addPunchItem', buildChecklistItem({ id: createId() })]],
    [['reopenPunchItem', { itemId: pick(turnState.punchItems.filter(({ done }) => done))?.id }]],
    [['removePunchItem', { itemId }]],
  ];
}

function listVendorTasks({ workspaceState, turnState, pick, createId }) {
  const assignment = pick(turnState.vendorAssignments);
  const assignmentId = assignment?.id;
  return [
    [
      [
        'assignVendor',
        { id: createId(), vendorId: pick(workspaceState.vendors)?.id, trade: 'paint' },
      ],
    ],
    [['updateVendorAssignment', { assignmentId, fields: { note: createId() } }]],
    [['removeVendorAssignment', { assignmentId }]],
    assignment ? listStatusSteps(assignment).slice(0, 1) : [],
  ];
}

function listInspectionTasks({ turnState, pick, createId }) {
  const inspectionId = pick(listDraftInspections(turnState, 'final'))?.id;
  if (!inspectionId) {
    return [
      [['startInspection', { id: createId(), results: buildChecklist(createId) }]],
      [
        [
          'recheckInspection',
          { id: createId(), sourceInspectionId: pick(turnState.inspections)?.id },
        ],
      ],
    ];
  }
  const [plainResultId, resultId] = listResults(turnState, inspectionId).map(({ id }) => id);
  const photoStep = [
    'addInspectionPhoto',
    { resultId, evidence: { id: createId(), type: 'photo' } },
  ];
  return [
    [photoStep, ['removeInspectionPhoto', { evidenceId: photoStep[1].evidence.id }]],
    [['discardInspection', { inspectionId }]],
    [
      ['passInspectionResults', { inspectionId, resultIds: [plainResultId] }],
      ['updateInspectionResult', { resultId, fields: { result: pick(['pass', 'fail']) } }],
      photoStep,
      ['finishInspection', { inspectionId }],
    ],
  ];
}

function listTurnTasks(view) {
  const turnId = view.turnState.turn.id;
  return [listLifecycleTasks, listPunchTasks, listVendorTasks, listInspectionTasks]
    .flatMap((listTasksOfKind) => listTasksOfKind(view))
    .filter((steps) => steps.length > 0)
    .map((steps) => steps.map(([type, args]) => buildAction(type, { turnId, ...args })));
}

/**
 * Returns tasks that a user might attempt, each a list of actions. The device refuses those that
 * the role or the state does not allow.
 * @param {View} view
 */
export function listTasks(view) {
  return view.turnState ? listTurnTasks(view) : listWorkspaceTasks(view);
}
