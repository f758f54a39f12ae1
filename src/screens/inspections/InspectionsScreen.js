import { findRow } from '@keyturn/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  IconButton,
  List,
  Screen,
  ScreenHeader,
  SectionHeader,
  TextBox,
} from '../../components/common';
import { InspectionCard } from '../../components/inspections/InspectionCard';
import { PropertyFilterSheet } from '../../components/properties/PropertyFilterSheet';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { buildQueueRows, selectInspectionQueue } from '../../store/slices/inspectionSelectors';
import { selectProperties } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';

export function InspectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const queue = useFocusedSelector(selectInspectionQueue);
  const properties = useSelector(selectProperties);
  const [selectedPropertyId, setSelectedPropertyId] = useState(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');

  const property =
    properties.length === 1 ? properties[0] : findRow(properties, selectedPropertyId);
  const propertyId = property?.id ?? null;
  const rows = useMemo(
    () => buildQueueRows(queue, { propertyId, query }),
    [queue, propertyId, query],
  );

  function toggleSearch() {
    setIsSearching(!isSearching);
    setQuery('');
  }

  function clearFilters() {
    setSelectedPropertyId(null);
    setQuery('');
  }

  function renderItem({ item: row }) {
    if (row.type === 'header')
      return (
        <SectionHeader title={t(`inspections:list.groups.${row.status}`)} detail={row.count} />
      );
    return <InspectionCard turnState={row.turnState} isDue={row.status === 'due'} />;
  }

  const header = (
    <>
      <ScreenHeader
        isRoot
        title={t('common:tabs.Inspections')}
        subtitle={property?.name ?? t('common:allProperties')}
        onSubtitlePress={properties.length > 1 ? () => setIsFilterOpen(true) : undefined}
      >
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={t(isSearching ? 'inspections:list.hideSearch' : 'inspections:list.showSearch')}
          onPress={toggleSearch}
        />
      </ScreenHeader>
      {isSearching && (
        <TextBox
          autoFocus
          autoCorrect={false}
          icon="search-outline"
          label={t('inspections:list.search')}
          placeholder={t('inspections:list.search')}
          returnKeyType="search"
          value={query}
          style={styles.search}
          onChangeText={setQuery}
        />
      )}
    </>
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

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.medium },
});
