import { randomUUID } from 'node:crypto';
import { buildChecklistItem, buildPhotoEvidence } from './argumentBuilders.js';

/** Returns the mutations that add `items` to a property's inspection template. */
export function buildTemplateMutations(propertyId, items) {
  return items.map((item, order) => ({
    type: 'createTemplateItem',
    args: buildChecklistItem({ ...item, propertyId, kind: 'inspection', order }),
  }));
}

/**
 * Returns the `mutations` that record an inspection, with its ids and its `photos`.
 * @param {string} turnId
 * @param {{area?: string, label?: string, photoRequired?: boolean, result?: string, note?: string, photoCount?: number}[]} items
 * @param {{kind?: 'final'|'moveOut', isDraft?: boolean}} [options]
 */
export function buildInspection(turnId, items, { kind = 'final', isDraft = false } = {}) {
  const inspectionId = randomUUID();
  const results = items.map((item, order) => buildChecklistItem({ ...item, order }));
  const mutations = [
    { type: 'startInspection', args: { id: inspectionId, turnId, kind, results } },
  ];
  const photos = [];

  for (const { id: resultId, result, note, photoCount = 0 } of results) {
    mutations.push({
      type: 'updateInspectionResult',
      args: { turnId, resultId, fields: { result, note } },
    });
    for (const evidence of Array.from({ length: photoCount }, () => buildPhotoEvidence())) {
      photos.push(evidence);
      mutations.push({ type: 'addInspectionPhoto', args: { turnId, resultId, evidence } });
    }
  }
  if (!isDraft) mutations.push({ type: 'finishInspection', args: { turnId, inspectionId } });
  return { turnId, inspectionId, resultIds: results.map(({ id }) => id), photos, mutations };
}
