import {
  countResults,
  createLatestResultLookup,
  excludeDeleted,
  findRow,
  getLocalDate,
  getRow,
  groupByArea,
  listResultPhotos,
  listResults,
  sortByOrder,
} from '@keyturn/domain';
import { createReportFormatters, formatPdfFileName } from './formatters.js';

/**
 * @typedef {object} ReportItem
 * @property {string} id
 * @property {string} label
 * @property {'pass'|'fail'|'na'|null} result `null` for a punch item.
 * @property {string} resultLabel
 * @property {string} caption
 * @property {string} note
 * @property {object[]} photos Evidence rows.
 * @property {object[]} moveOutPhotos Evidence rows to show beside `photos`.
 */

const COUNTED_RESULTS = ['pass', 'fail', 'na'];
const ITEM_DEFAULTS = {
  result: null,
  resultLabel: '',
  caption: '',
  note: '',
  photos: [],
  moveOutPhotos: [],
};

function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

function getMemberName({ workspaceState, t }, memberId) {
  return findRow(workspaceState.members, memberId)?.name ?? t('report:formerMember');
}

function buildSummaryItem({ t }, { id, label, result }) {
  return { ...ITEM_DEFAULTS, id, label, result, resultLabel: t(`inspections:results.${result}`) };
}

function buildDetailedItem(context, result) {
  const { turnState, inspection, findMoveOutResult } = context;
  const moveOutResult = inspection.kind === 'final' && findMoveOutResult(result);
  return {
    ...buildSummaryItem(context, result),
    note: result.note,
    photos: listResultPhotos(turnState, result),
    moveOutPhotos: moveOutResult ? listResultPhotos(turnState, moveOutResult) : [],
  };
}

function describeRework(context, result) {
  const { turnState, t, formatInstant } = context;
  const item = excludeDeleted(turnState.punchItems).find(
    ({ sourceResultId }) => sourceResultId === result.id,
  );
  if (!item) return '';
  if (!item.done) return t('report:rework.open');
  return t('report:rework.done', {
    name: getMemberName(context, item.doneBy),
    time: formatInstant(item.doneAt),
  });
}

function buildFailureItem(context, result) {
  return {
    ...buildDetailedItem(context, result),
    id: `failure:${result.id}`,
    caption: joinParts([result.area, describeRework(context, result)]),
  };
}

/** The note and photos of a failure lead the report, so its area does not repeat them. */
function buildAreaItem(context, result) {
  if (result.result !== 'fail') return buildDetailedItem(context, result);
  return { ...buildSummaryItem(context, result), caption: context.t('report:seeFailures') };
}

/** Returns the punch items that were closed with a reason in place of a photo. */
function buildExceptionItems(context) {
  const { turnState, t, formatInstant } = context;
  const doneItems = sortByOrder(excludeDeleted(turnState.punchItems)).filter((item) => item.done);
  return doneItems.flatMap(({ id, area, label, evidenceId, doneBy, doneAt }) => {
    const evidence = findRow(turnState.evidence, evidenceId);
    if (evidence?.type !== 'reason') return [];
    const reason = t(`common:reasons.${evidence.reasonCode}`);
    return {
      ...ITEM_DEFAULTS,
      id,
      label,
      caption: joinParts([area, getMemberName(context, doneBy), formatInstant(doneAt)]),
      note: evidence.note ? `${reason}: ${evidence.note}` : reason,
    };
  });
}

function buildFacts(context) {
  const { turnState, inspection, t, formatDate, formatInstant } = context;
  const inspectorIds = [...new Set([inspection.startedBy, inspection.finishedBy])];
  return Object.entries({
    inspector: inspectorIds.map((memberId) => getMemberName(context, memberId)).join(', '),
    finishedAt: formatInstant(inspection.finishedAt),
    moveOutDate: formatDate(turnState.turn.moveOutDate),
    readyDate: formatDate(turnState.turn.readyDate),
  }).map(([key, value]) => ({ label: t(`report:facts.${key}`), value }));
}

/**
 * Returns the content of a finished inspection's report, translated, with times in the property's
 * time zone. Both the preview screen and `renderReportHtml` draw it.
 * @param {{turnState: object, workspaceState: object, inspectionId: string, t: import('i18next').TFunction, language: string}} options
 */
export function buildReport({ turnState, workspaceState, inspectionId, t, language }) {
  const inspection = getRow(turnState, 'inspections', inspectionId);
  const property = getRow(workspaceState, 'properties', turnState.turn.propertyId);
  const context = {
    turnState,
    workspaceState,
    inspection,
    t,
    findMoveOutResult: createLatestResultLookup(turnState, 'moveOut'),
    ...createReportFormatters(language, property.timeZone),
  };
  const results = listResults(turnState, inspectionId);
  const counts = countResults(results);
  const unit = t('common:unit', { unit: turnState.turn.unit });

  return {
    language,
    title: t(`report:titles.${inspection.kind}`),
    fileName: formatPdfFileName([
      property.name,
      unit,
      t(`common:inspectionKinds.${inspection.kind}`),
      getLocalDate(inspection.finishedAt, property.timeZone),
    ]),
    workspaceName: workspaceState.workspaces[0]?.name ?? '',
    unit,
    location: joinParts([property.name, property.address]),
    outcome:
      counts.fail > 0
        ? { result: 'fail', label: t('report:outcome.failed', { count: counts.fail }) }
        : { result: 'pass', label: t(`report:outcome.${inspection.kind}`) },
    counts: COUNTED_RESULTS.map((result) => ({
      result,
      count: counts[result],
      label: t(`report:counts.${result}`),
    })),
    facts: buildFacts(context),
    failures: results
      .filter(({ result }) => result === 'fail')
      .map((result) => buildFailureItem(context, result)),
    areas: groupByArea(results).map(({ area, items }) => ({
      title: area,
      items: items.map((result) => buildAreaItem(context, result)),
    })),
    exceptions: buildExceptionItems(context),
  };
}

/** Returns each Evidence row that `report` shows once, those of failures first. */
export function listReportPhotos({ failures, areas }) {
  const items = [...failures, ...areas.flatMap((area) => area.items)];
  return [...new Set(items.flatMap((item) => [...item.photos, ...item.moveOutPhotos]))];
}
