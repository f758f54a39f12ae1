import { excludeDeleted } from '../core/index.js';
import {
  findLatestInspection,
  listDraftInspections,
  listFailedResults,
} from '../inspections/index.js';
import { listOpenPunchItems } from '../punch/index.js';

/**
 * Returns what prevents the turn from becoming ready, each with the rows that cause it.
 * @returns {{type: 'openPunchItems'|'incompleteVendors'|'failedResults'|'draftInspections', rows: object[]}[]}
 */
export function listReadyBlockers(turnState) {
  const latestInspection = findLatestInspection(turnState, 'final');
  const assignments = excludeDeleted(turnState.vendorAssignments);
  return [
    { type: 'openPunchItems', rows: listOpenPunchItems(turnState) },
    { type: 'incompleteVendors', rows: assignments.filter(({ status }) => status !== 'completed') },
    {
      type: 'failedResults',
      rows: latestInspection ? listFailedResults(turnState, latestInspection.id) : [],
    },
    { type: 'draftInspections', rows: listDraftInspections(turnState, 'final') },
  ].filter((blocker) => blocker.rows.length > 0);
}
