import { randomUUID } from 'node:crypto';
import { VENDOR_STATUSES } from '@keyturn/domain';
import { FAILURE, TEMPLATES } from './catalogue.js';
import { createRecorder } from './createRecorder.js';

const DRAFT_RESULT_COUNT = 4;

export function buildChecklist(kind) {
  return TEMPLATES[kind].map(([area, label, photoName], order) => ({
    id: randomUUID(),
    area,
    label,
    order,
    photoName,
    photoRequired: Boolean(photoName),
  }));
}

function buildPhotoEvidence() {
  return { id: randomUUID(), type: 'photo' };
}

async function recordJob(
  { turnId, workspace, getDate, recordActions, firstDay, lastDay },
  [trade, stepCount, scheduledDay, stepDay = lastDay],
) {
  const { marcus } = workspace.members;
  const assignment = {
    id: randomUUID(),
    turnId,
    trade,
    vendorId: workspace.vendorIds[trade],
    scheduledDate: getDate(scheduledDay),
    note: trade === 'paint' ? 'Walls and trim in standard white' : '',
  };
  await recordActions(marcus, stepCount === 0 ? stepDay : firstDay, [['assignVendor', assignment]]);
  await recordActions(
    marcus,
    stepDay,
    VENDOR_STATUSES.slice(0, stepCount).map((fromStatus, index) => [
      'setVendorStatus',
      { turnId, assignmentId: assignment.id, fromStatus, toStatus: VENDOR_STATUSES[index + 1] },
    ]),
  );
}

async function recordExtension(
  { turnId, workspace, tech, getDate, recordActions, lastDay },
  readyDay,
  { dayCount, reason, decision },
) {
  const requestId = randomUUID();
  await recordActions(tech, lastDay, [
    [
      'requestExtension',
      { id: requestId, turnId, proposedDate: getDate(readyDay + dayCount), reason },
    ],
  ]);
  if (decision)
    await recordActions(workspace.members.marcus, lastDay, [
      ['decideExtension', { turnId, requestId, decision }],
    ]);
}

function listResultActions(turnId, result, hasFailed) {
  const args = { turnId, resultId: result.id };
  const fields = hasFailed ? { result: 'fail', note: FAILURE.note } : { result: 'pass' };
  const { photoName } = hasFailed ? FAILURE : result;
  const photoActions = photoName
    ? [['addInspectionPhoto', { ...args, evidence: buildPhotoEvidence() }, photoName]]
    : [];
  return [['updateInspectionResult', { ...args, fields }], ...photoActions];
}

function recordInspection({ turnId, tech, recordActions, lastDay }, { kind, outcome }) {
  const inspectionId = randomUUID();
  const results = buildChecklist('inspection');
  const checkedResults = outcome === 'draft' ? results.slice(0, DRAFT_RESULT_COUNT) : results;
  return recordActions(tech, lastDay, [
    ['startInspection', { id: inspectionId, turnId, kind, results }],
    ...checkedResults.flatMap((result) =>
      listResultActions(turnId, result, outcome === 'failed' && result.label === FAILURE.label),
    ),
    ...(outcome === 'draft' ? [] : [['finishInspection', { turnId, inspectionId }]]),
  ]);
}

function getPhaseAction(turnId, finalPhase) {
  return {
    punch: ['setTurnPhase', { turnId, fromPhase: 'inProgress', toPhase: 'punch' }],
    ready: ['setTurnPhase', { turnId, fromPhase: 'inspection', toPhase: 'ready' }],
    cancelled: ['cancelTurn', { turnId }],
  }[finalPhase];
}

/** Creates one turn and all its work. @param {import('./scenarios.js').Scenario} scenario */
export async function recordTurn(services, workspace, scenario) {
  const {
    unit,
    accessNote,
    doneCount = 0,
    jobs = [],
    extension,
    inspection,
    comment,
    lastDay = -1,
    finalPhase,
  } = scenario;
  const [moveOutDay, readyDay] = scenario.days;
  const { priya, marcus, [scenario.tech]: tech } = workspace.members;
  const { getDate, recordActions } = createRecorder(services);
  const turnId = randomUUID();
  const firstDay = Math.min(moveOutDay, lastDay);
  const context = { turnId, workspace, tech, getDate, recordActions, firstDay, lastDay };

  const punchItems = buildChecklist('punch');
  const [moveOutDate, readyDate, moveInDate] = scenario.days.map(getDate);
  const propertyId = workspace.propertyIds[scenario.property];
  await recordActions(marcus, firstDay, [
    [
      'createTurn',
      {
        id: turnId,
        propertyId,
        unit,
        accessNote,
        moveOutDate,
        readyDate,
        moveInDate,
        techId: tech?.id,
        punchItems,
      },
    ],
  ]);

  for (const job of jobs) await recordJob(context, job);
  await recordActions(
    tech,
    lastDay,
    punchItems
      .slice(0, doneCount)
      .map(({ id, photoName }) => [
        'completePunchItem',
        { turnId, itemId: id, reopenCount: 0, evidence: photoName && buildPhotoEvidence() },
        photoName,
      ]),
  );
  if (extension) await recordExtension(context, readyDay, extension);
  if (inspection) await recordInspection(context, inspection);
  if (comment) await recordActions(marcus, lastDay, [['addComment', { turnId, text: comment }]]);
  if (finalPhase) await recordActions(priya, lastDay, [getPhaseAction(turnId, finalPhase)]);
}
