import { groupBy } from '@keyturn/domain';
import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, Screen, ScreenHeader, SectionedList } from '../../components/common';
import { ExportButton } from '../../components/exporting/ExportButton';
import { ClosedTurnRow } from '../../components/history/ClosedTurnRow';
import { HistoryFilters } from '../../components/history/HistoryFilters';
import { PropertyFilterSheet } from '../../components/properties/PropertyFilterSheet';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { filterHistoryEntries, selectHistoryEntries } from '../../store/slices/historySelectors';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';

const DEFAULT_FILTERS = { query: '', phase: null, propertyId: null };

function buildMonthSections(entries, t, language) {
  return [...groupBy(entries, ({ month }) => month)].map(([month, items]) => ({
    title: dayjs(month).locale(language).format(t('history:monthFormat')),
    detail: t('history:turnCount', { count: items.length }),
    items,
  }));
}

export function HistoryScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isChoosingProperty, setIsChoosingProperty] = useState(false);
  const property = useSelector(selectPropertiesById)[filters.propertyId];
  const allEntries = useFocusedSelector(selectHistoryEntries);

  const entries = useMemo(() => filterHistoryEntries(allEntries, filters), [allEntries, filters]);
  const sections = useMemo(
    () => buildMonthSections(entries, t, i18n.language),
    [entries, t, i18n.language],
  );
  const hasHistory = allEntries.length > 0;
  const changeFilters = (changes) => setFilters({ ...filters, ...changes });

  function renderRow({ turn, dayCount }) {
    const figure = turn.phase === 'ready' ? t('common:days', { count: dayCount }) : undefined;
    return <ClosedTurnRow turn={turn} figure={figure} />;
  }

  const header = (
    <>
      <ScreenHeader
        title={t('history:title')}
        subtitle={property?.name ?? t('common:allProperties')}
        onSubtitlePress={() => setIsChoosingProperty(true)}
      />
      {hasHistory && <HistoryFilters filters={filters} onChange={changeFilters} />}
    </>
  );
  const emptyState = hasHistory ? (
    <EmptyState
      icon="search"
      title={t('history:noMatch.title')}
      message={t('history:noMatch.message')}
      actionLabel={t('history:noMatch.action')}
      onAction={() => setFilters(DEFAULT_FILTERS)}
    />
  ) : (
    <EmptyState
      icon="archive"
      title={t('history:empty.title')}
      message={t('history:empty.message')}
      actionLabel={t('history:empty.action')}
      onAction={() => navigation.popTo('Main', { screen: 'Board' })}
    />
  );
  const actions = entries.length > 0 && (
    <ExportButton
      turnStates={entries.map(({ turnState }) => turnState)}
      title={[t('history:title'), property?.name].join(' ')}
    />
  );

  return (
    <Screen header={header} actions={actions}>
      <SectionedList sections={sections} renderRow={renderRow} emptyState={emptyState} />
      {isChoosingProperty && (
        <PropertyFilterSheet
          selectedPropertyId={filters.propertyId}
          onSelect={(propertyId) => changeFilters({ propertyId })}
          onClose={() => setIsChoosingProperty(false)}
        />
      )}
    </Screen>
  );
}
