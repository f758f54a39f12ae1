import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Screen, ScreenHeader, SectionedList } from '../../components/common';
import { PropertyFilterSheet } from '../../components/properties/PropertyFilterSheet';
import { ScheduleEventRow } from '../../components/schedule/ScheduleEventRow';
import { ScheduleFilters } from '../../components/schedule/ScheduleFilters';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useFormat } from '../../hooks/useFormat';
import {
  buildAgenda,
  selectScheduleEvents,
  selectStalledAssignmentIds,
} from '../../store/slices/scheduleSelectors';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';

const EMPTY_FILTER = { propertyId: null, techId: null, vendorId: null };

function useAgendaSections(events, filter) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatWeekdayDate } = useFormat();
  return useMemo(
    () =>
      buildAgenda(events, filter).map(({ date, events: items }) => {
        if (!date) return { title: t('schedule:overdue'), items };
        const [title, weekdayDate] = [formatRelativeDay(date), formatWeekdayDate(date)];
        return { title, detail: title === weekdayDate ? undefined : weekdayDate, items };
      }),
    [events, filter, t, formatRelativeDay, formatWeekdayDate],
  );
}

/** The day-by-day agenda. The optional route param `vendorId` presets the vendor filter. */
export function ScheduleScreen({ route }) {
  const { t } = useTranslation();
  const events = useFocusedSelector(selectScheduleEvents);
  const stalledAssignmentIds = useFocusedSelector(selectStalledAssignmentIds);
  const [filter, setFilter] = useState({
    ...EMPTY_FILTER,
    vendorId: route.params?.vendorId ?? null,
  });
  const [isChoosingProperty, setIsChoosingProperty] = useState(false);
  const property = useSelector((state) => selectPropertiesById(state)[filter.propertyId]);
  const sections = useAgendaSections(events, filter);
  const updateFilter = (changedFields) => setFilter({ ...filter, ...changedFields });

  const header = (
    <ScreenHeader
      title={t('schedule:title')}
      subtitle={property?.name ?? t('common:allProperties')}
      onSubtitlePress={() => setIsChoosingProperty(true)}
    />
  );
  const emptyState =
    events.length === 0 ? (
      <EmptyState
        icon="calendar"
        title={t('schedule:empty.title')}
        message={t('schedule:empty.message')}
      />
    ) : (
      <EmptyState
        icon="funnel"
        tone="neutral"
        title={t('schedule:noMatch.title')}
        message={t('schedule:noMatch.message')}
        actionLabel={t('schedule:noMatch.action')}
        onAction={() => setFilter(EMPTY_FILTER)}
      />
    );

  return (
    <Screen header={header}>
      {events.length > 0 && <ScheduleFilters filter={filter} onChange={updateFilter} />}
      <SectionedList
        sections={sections}
        renderRow={(event) => (
          <ScheduleEventRow event={event} isStalled={stalledAssignmentIds.has(event.id)} />
        )}
        emptyState={emptyState}
      />
      {isChoosingProperty && (
        <PropertyFilterSheet
          selectedPropertyId={filter.propertyId}
          onSelect={(propertyId) => updateFilter({ propertyId })}
          onClose={() => setIsChoosingProperty(false)}
        />
      )}
    </Screen>
  );
}
