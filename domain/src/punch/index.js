export { assertEvidenceComplete, EVIDENCE_FIELDS, listItemEvidence } from './evidence.js';

/** @param {{id: string, turnId: string, area: string, label: string, photoRequired: boolean, order: number, sourceResultId?: string}} fields */
export function createPunchItem(fields) {
  return {
    done: false,
    doneBy: null,
    doneAt: null,
    evidenceId: null,
    sourceResultId: null,
    reopenCount: 0,
    deleted: false,
    ...fields,
  };
}

export function listOpenPunchItems({ punchItems }) {
  return punchItems.filter((item) => !item.done && !item.deleted);
}

/** @returns {{doneCount: number, itemCount: number}} */
export function getPunchProgress({ punchItems }) {
  const items = punchItems.filter((item) => !item.deleted);
  return { doneCount: items.filter((item) => item.done).length, itemCount: items.length };
}
