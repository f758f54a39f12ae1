import { countDaysBetween } from '@keyturn/domain';
import { getDeviceDate } from '../../services/getDeviceDate';
import { selectNow } from './clockSlice';
import { selectIsReadOnly, selectWorkspace } from './workspaceSelectors';

/** @returns {'trial'|'active'|'lapsed'|undefined} `undefined` before the first pull. */
export const selectSubscriptionState = (state) =>
  selectIsReadOnly(state) ? 'lapsed' : selectWorkspace(state)?.subscriptionState;

/** Calendar days on the device until the trial ends: 0 on its last day and afterwards. */
export function selectTrialDaysLeft(state) {
  const workspace = selectWorkspace(state);
  if (!workspace) return 0;
  const today = getDeviceDate(selectNow(state));
  return Math.max(0, countDaysBetween(today, getDeviceDate(workspace.trialEndsAt)));
}
