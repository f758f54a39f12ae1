import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectSubscriptionState,
  selectTrialDaysLeft,
} from '../../store/slices/subscriptionSelectors';

/** Returns the subscription's `state` with a one-line `summary`, or `null` before the first pull. */
export function useSubscriptionStatus() {
  const { t } = useTranslation();
  const state = useSelector(selectSubscriptionState);
  const trialDaysLeft = useSelector(selectTrialDaysLeft);
  if (!state) return null;
  return {
    state,
    trialDaysLeft,
    summary: t(`subscription:${state}.summary`, { count: trialDaysLeft }),
  };
}
