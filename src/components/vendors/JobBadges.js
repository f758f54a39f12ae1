import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../common';

/** The tone of each result of `getJobGroup`. */
export const JOB_GROUP_TONES = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'info',
  finished: 'neutral',
};

const STATUS_APPEARANCE = {
  notContacted: { tone: 'info', icon: 'mail-unread' },
  contacted: { tone: 'warning', icon: 'help-circle' },
  confirmed: { tone: 'success', icon: 'thumbs-up' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

function getJobStatus({ turn, assignment }) {
  return turn.phase === 'cancelled' && assignment.status !== 'completed'
    ? 'cancelled'
    : assignment.status;
}

/** Returns a job's date and status in the Vendor's own words. */
export function useJobLabels(job) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const { scheduledDate } = job.assignment;
  return {
    statusLabel: t(`vendors:job.statuses.${getJobStatus(job)}`),
    dateLabel: scheduledDate
      ? t(`vendors:job.dates.${job.group}`, { date: formatWeekdayDate(scheduledDate) })
      : t('vendors:unscheduled'),
  };
}

export function JobStatusBadge({ job }) {
  const { statusLabel } = useJobLabels(job);
  return <Badge label={statusLabel} {...STATUS_APPEARANCE[getJobStatus(job)]} />;
}

export function JobDateBadge({ job }) {
  const { dateLabel } = useJobLabels(job);
  return <Badge label={dateLabel} icon="calendar" tone={JOB_GROUP_TONES[job.group]} />;
}
