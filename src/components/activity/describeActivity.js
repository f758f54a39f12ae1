import { inspectionDescribers } from './describers/inspectionDescribers';
import { punchDescribers } from './describers/punchDescribers';
import { scheduleDescribers } from './describers/scheduleDescribers';
import { turnDescribers } from './describers/turnDescribers';
import { vendorDescribers } from './describers/vendorDescribers';

const DESCRIBERS_BY_TYPE = {
  ...turnDescribers,
  ...scheduleDescribers,
  ...punchDescribers,
  ...vendorDescribers,
  ...inspectionDescribers,
};

/** A newer server can send an entry type that this version of the app lacks. */
function describeUnknownType(_payload, { t }) {
  return { icon: 'ellipsis-horizontal', tone: 'neutral', title: t('activity:unknownType') };
}

/**
 * Returns the translated texts, icon and tone of an activity entry.
 * @param {{type: string, payload: object}} entry
 * @param {{t: import('i18next').TFunction, formatDate: (date: string) => string}} context
 * @returns {{icon: string, tone: string, title: string, details?: string[], reasonCode?: string|null, note?: string}}
 *   `note` is text that the actor typed.
 */
export function describeActivity({ type, payload }, context) {
  const describe = DESCRIBERS_BY_TYPE[type] ?? describeUnknownType;
  return describe(payload, context);
}
