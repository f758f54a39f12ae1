import { isUnitOccupied, VENDOR_STATUSES } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { BadgeRow, Card, ListRow, RowGroup, Section, StepBar, SummaryRow, Text } from '../common';
import { JobStatusBadge, useJobLabels } from './JobBadges';

const MAP_SEARCH_URL = Platform.select({ ios: 'maps://?q=', default: 'geo:0,0?q=' });

/** The date, status and scope of a Vendor's job. */
export function JobOverview({ job }) {
  const { t } = useTranslation();
  const { dateLabel } = useJobLabels(job);
  const { status, trade, note } = job.assignment;
  return (
    <>
      <Card>
        <BadgeRow>
          <JobStatusBadge job={job} />
        </BadgeRow>
        <Text variant="heading" color={job.group === 'overdue' ? 'danger' : 'text'}>
          {dateLabel}
        </Text>
        <StepBar
          doneCount={VENDOR_STATUSES.indexOf(status) + 1}
          stepCount={VENDOR_STATUSES.length}
        />
      </Card>
      <Section title={t('vendors:fields.note')} detail={t(`common:trades.${trade}`)}>
        <Card>
          <Text selectable color={note ? 'text' : 'mutedText'}>
            {note || t('vendors:job.noScope')}
          </Text>
        </Card>
      </Section>
    </>
  );
}

/** Where the unit is, how to get in, and when it is vacant. */
export function JobSite({ turn, property }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const showToast = useToast();
  const isOccupied = isUnitOccupied(turn, useToday(turn.propertyId));

  function openMap() {
    const url = MAP_SEARCH_URL + encodeURIComponent(property.address);
    Linking.openURL(url).catch(() => showToast(t('vendors:job.mapFailed')));
  }

  return (
    <Section title={t('common:unit', { unit: turn.unit })}>
      <RowGroup>
        {Boolean(property.address) && (
          <ListRow
            icon="location-outline"
            tone="info"
            title={property.address}
            subtitle={t('vendors:job.openMap')}
            onPress={openMap}
          />
        )}
        {Boolean(turn.accessNote) && (
          <ListRow icon="key-outline" title={turn.accessNote} subtitle={t('vendors:job.access')} />
        )}
        <ListRow
          icon="flag-outline"
          title={t('vendors:job.readyBy', { date: formatWeekdayDate(turn.readyDate) })}
          subtitle={t(isOccupied ? 'vendors:job.occupiedUntil' : 'vendors:job.vacantSince', {
            date: formatWeekdayDate(turn.moveOutDate),
          })}
        />
      </RowGroup>
    </Section>
  );
}

function listDateChanges(activityEntries, assignmentId) {
  return activityEntries
    .flatMap((entry) => {
      const { fromDate, toDate, reason, changedFields } = entry.payload;
      if (entry.type === 'dateChanged')
        return [{ entry, field: 'readyDate', from: fromDate, to: toDate, reason }];
      const isRescheduled =
        entry.payload.assignmentId === assignmentId && changedFields?.scheduledDate;
      return isRescheduled
        ? [{ entry, field: 'scheduledDate', ...changedFields.scheduledDate }]
        : [];
    })
    .sort((a, b) => Date.parse(b.entry.at) - Date.parse(a.entry.at));
}

/** The changes of the turn's ready date and of the job's own date, newest first. */
export function JobDateChanges({ activityEntries, assignmentId }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const dateChanges = listDateChanges(activityEntries, assignmentId);
  const describeDate = (date) => (date ? formatDate(date) : t('common:noDate'));
  if (dateChanges.length === 0) return null;
  return (
    <Section title={t('vendors:job.dateChanges')}>
      <RowGroup>
        {dateChanges.map(({ entry, field, from, to, reason }) => (
          <SummaryRow
            key={entry.id}
            icon="calendar-outline"
            tone="warning"
            title={t(`vendors:job.changed.${field}`, {
              from: describeDate(from),
              to: describeDate(to),
            })}
            subtitle={`${entry.actorName} · ${formatDateTime(entry.at)}`}
            detail={reason}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
