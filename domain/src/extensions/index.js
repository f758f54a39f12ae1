import { DomainError, schema } from '../core/index.js';

const DECISIONS_BY_STATUS_AND_ROLE = {
  pending: { PM: ['reject', 'approve'], SM: ['reject', 'escalate', 'approve'] },
  escalated: { PM: ['reject', 'approve'], RM: ['reject', 'approve'] },
};

export const EXTENSION_FIELDS = { proposedDate: schema.date, reason: schema.note };
export const DECISION_FIELDS = { note: schema.optionalNote };

/** Returns the turn's pending or escalated request. A turn has at most one. */
export function findOpenRequest({ extensionRequests }) {
  return extensionRequests.find(({ status }) => status === 'pending' || status === 'escalated');
}

/** @returns {('approve'|'reject'|'escalate')[]} The decisions that `member` can make on `request`. */
export function listAllowedDecisions(member, request) {
  return DECISIONS_BY_STATUS_AND_ROLE[request.status]?.[member.role] ?? [];
}

export function assertLaterThanReadyDate(turn, proposedDate) {
  if (proposedDate <= turn.readyDate) {
    throw new DomainError(
      'extension_date_not_later',
      `proposedDate ${proposedDate} is not later than readyDate ${turn.readyDate}`,
      { field: 'proposedDate' },
    );
  }
}

/** Returns whether `proposedDate` is on or after the turn's next move-in. */
export function reachesMoveIn(turn, proposedDate) {
  return Boolean(turn.moveInDate && proposedDate) && proposedDate >= turn.moveInDate;
}

/** Returns whether the ready date was edited to `proposedDate` or later, which rules out an approval. */
export function isRequestSuperseded(turn, { proposedDate }) {
  return proposedDate <= turn.readyDate;
}
