import { DAY_MS, STALL_TIMEOUT_MS } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectNow } from '../../store/slices/clockSlice';

/** At least the stall timeout has passed, even when the device's clock is behind the server's. */
function countUnchangedDays({ statusChangedAt }, now) {
  const unchangedMs = Date.parse(now) - Date.parse(statusChangedAt);
  return Math.floor(Math.max(unchangedMs, STALL_TIMEOUT_MS) / DAY_MS);
}

/** Returns "No update for 2 days" or "Missed Jan 12", or `null` without a `cause`. */
export function useStallDescription(assignment, cause) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dayCount = useSelector((state) => countUnchangedDays(assignment, selectNow(state)));
  if (!cause) return null;
  return cause === 'missedDate'
    ? t('vendors:stall.missedDate', { date: formatDate(assignment.scheduledDate) })
    : t('vendors:stall.statusUnchanged', { count: dayCount });
}
