import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TRADE_ICONS } from '../../config/appearance';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectOpenJobs } from '../../store/slices/vendorSelectors';
import { EmptyState, SectionedList, SummaryRow } from '../common';
import { JOB_GROUP_TONES, JobStatusBadge, useJobLabels } from '../vendors/JobBadges';
import { TasksFrame } from './TasksFrame';

const JOB_GROUPS = ['overdue', 'today', 'upcoming'];

function JobRow({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statusLabel, dateLabel } = useJobLabels(job);
  return (
    <SummaryRow
      icon={TRADE_ICONS[job.assignment.trade]}
      tone={JOB_GROUP_TONES[job.group]}
      title={t('common:unit', { unit: job.turn.unit })}
      subtitle={job.property.name}
      detail={dateLabel}
      badge={<JobStatusBadge job={job} />}
      statusLabel={statusLabel}
      onPress={() =>
        navigation.navigate('VendorJob', { turnId: job.turn.id, assignmentId: job.id })
      }
    />
  );
}

/** A Vendor's open jobs under Overdue, Today and Upcoming. */
export function VendorTasks() {
  const { t } = useTranslation();
  const jobs = useFocusedSelector(selectOpenJobs);
  const sections = useMemo(
    () =>
      JOB_GROUPS.flatMap((group) => {
        const items = jobs.filter((job) => job.group === group);
        const title = t(`tasks:vendor.groups.${group}`);
        return items.length > 0 ? [{ title, detail: String(items.length), items }] : [];
      }),
    [jobs, t],
  );

  return (
    <TasksFrame summary={jobs.length > 0 && t('vendors:openJobs', { count: jobs.length })}>
      <SectionedList
        sections={sections}
        renderRow={(job) => <JobRow job={job} />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('vendors:board.open.emptyTitle')}
            message={t('vendors:board.open.emptyMessage')}
          />
        }
      />
    </TasksFrame>
  );
}
