import { translateError } from '../../i18n/translateError';

function listTypedTexts({ text, reason, note, accessNote, evidence, fields }) {
  return [text, reason, note, accessNote, evidence?.note, fields?.note, fields?.accessNote].filter(
    Boolean,
  );
}

function listChosenValues(
  { toPhase, toStatus, decision, proposedDate, fields = {} },
  { t, formatDate },
) {
  const date = proposedDate ?? fields.readyDate ?? fields.scheduledDate;
  return [
    toPhase && t(`common:phases.${toPhase}`),
    toStatus && t(`common:vendorStatuses.${toStatus}`),
    decision && t(`pending:decisions.${decision}`),
    fields.result && t(`inspections:results.${fields.result}`),
    date && formatDate(date),
  ];
}

/**
 * Returns the translated texts and the photos of a pending change.
 * @param {import('../../store/slices/pendingSelectors').PendingChange} change
 * @param {{t: import('i18next').TFunction, formatDate: Function, formatDateTime: Function}} context
 * @returns {{title: string, subtitle: string, photos: {id: string}[], typedText?: string, reasonCode?: string, statusText?: string}}
 */
export function describePendingChange(change, context) {
  const { t, formatDateTime } = context;
  const { subject } = change.description;
  if (change.kind === 'photo') {
    return { title: t('pending:photoUpload'), subtitle: subject, photos: [{ id: change.id }] };
  }

  const { type, args, createdAt, error } = change;
  const time = formatDateTime(createdAt);
  return {
    title: t(`pending:mutations.${type}`),
    subtitle: [subject, ...listChosenValues(args, context)].filter(Boolean).join(' · '),
    photos: args.evidence?.type === 'photo' ? [args.evidence] : [],
    typedText: listTypedTexts(args).join('\n'),
    reasonCode: args.evidence?.reasonCode,
    statusText: error
      ? t('pending:rejection', { reason: translateError(t, error) })
      : t('pending:waiting', { time }),
  };
}
