import { findRow } from '@keyturn/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  IconButton,
  List,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components/common';
import { InspectionCard } from '../../components/inspections/InspectionCard';
import { PropertyFilterSheet } from '../../components/properties/PropertyFilterSheet';
import { UnitSearchBar } from '../../components/turns/UnitSearchBar';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { buildQueueRows, selectInspectionQueue } from '../../store/slices/inspectionSelectors';
import { selectProperties } from '../../store/slices/workspaceSelectors';

export function InspectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const queue = useFocusedSelector(selectInspectionQueue);
  const properties = useSelector(selectProperties);
  const [selectedPropertyId, setSelectedPropertyId] = useState(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;

  const property =
    properties.length === 1 ? properties[0] : findRow(properties, selectedPropertyId);
  const propertyId = property?.id ?? null;
  // A search ignores the property filter, so that it finds any active unit.
  const rows = useMemo(
    () => buildQueueRows(queue, isSearching ? { query } : { propertyId }),
    [queue, propertyId, isSearching, query],
  );

  function clearFilters() {
    setSelectedPropertyId(null);
    setQuery(null);
  }

  function renderItem({ item: row }) {
    if (row.type === 'header')
      return (
        <SectionHeader title={t(`inspections:list.groups.${row.status}`)} detail={row.count} />
      );
    return <InspectionCard turnState={row.turnState} isDue={row.status === 'due'} />;
  }

  const header = isSearching ? (
    <UnitSearchBar query={query} onChange={setQuery} onClose={() => setQuery(null)} />
  ) : (
    <ScreenHeader
      isRoot
      title={t('common:tabs.Inspections')}
      subtitle={property?.name ?? t('common:allProperties')}
      onSubtitlePress={properties.length > 1 ? () => setIsFilterOpen(true) : undefined}
    >
      <IconButton
        icon="search-outline"
        label={t('board:search.open')}
        onPress={() => setQuery('')}
      />
    </ScreenHeader>
  );

  const emptyState =
    queue.length > 0 ? (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('inspections:list.noMatchTitle')}
        message={t('inspections:list.noMatchMessage')}
        actionLabel={t('inspections:list.noMatchAction')}
        onAction={clearFilters}
      />
    ) : (
      <EmptyState
        icon="clipboard"
        title={t('inspections:list.emptyTitle')}
        message={t('inspections:list.emptyMessage')}
        actionLabel={t('inspections:list.emptyAction')}
        onAction={() => navigation.navigate('Board')}
      />
    );

  return (
    <Screen header={header}>
      <List
        startsWithSectionHeader
        data={rows}
        getItemType={(row) => row.type}
        renderItem={renderItem}
        emptyState={emptyState}
      />
      {isFilterOpen && (
        <PropertyFilterSheet
          selectedPropertyId={propertyId}
          onSelect={setSelectedPropertyId}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
