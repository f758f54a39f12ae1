import { getTranslator } from '../i18n/index.js';

/** The payload fields that an e-mail lists, in this order, when they have a value. */
const FACT_FIELDS = [
  'propertyName',
  'unit',
  'trade',
  'readyDate',
  'scheduledDate',
  'proposedDate',
  'reason',
  'note',
  'failCount',
];
const DATE_FORMAT = { weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' };

function formatFact(field, value, locale) {
  if (field === 'trade') return getTranslator(locale)(`trades.${value}`);
  if (field.endsWith('Date'))
    return new Date(value).toLocaleDateString(`${locale}-US`, DATE_FORMAT);
  return String(value);
}

/**
 * @param {{type: string, payload: object}} notification
 * @param {{locale: string, workspaceName: string}} recipient
 * @returns {import('../mail/renderContent.js').Content}
 */
export function buildNotificationMail({ type, payload }, { locale, workspaceName }) {
  const t = getTranslator(locale);
  // A stall is worded by its cause, and a decision by its status.
  const options = { replace: payload, context: payload.cause ?? payload.status };
  return {
    locale,
    title: t(`notification.subjects.${type}`, options),
    paragraphs: [t(`notification.bodies.${type}`, options)],
    facts: FACT_FIELDS.filter((field) => payload[field]).map((field) => ({
      label: t(`notification.facts.${field}`),
      value: formatFact(field, payload[field], locale),
    })),
    footer: t('notification.footer', { workspaceName }),
  };
}
