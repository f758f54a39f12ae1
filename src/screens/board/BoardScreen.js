import { findRow } from '@keyturn/domain';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BoardEmptyState } from '../../components/board/BoardEmptyState';
import { BoardFilters, NO_FILTERS } from '../../components/board/BoardFilters';
import { BoardHeader } from '../../components/board/BoardHeader';
import { FirstRunButton, FirstRunGuide } from '../../components/board/FirstRunGuide';
import { TurnCard } from '../../components/board/TurnCard';
import { CardSeparator, FloatingButton, List, Screen } from '../../components/common';
import { UnitSearchBar } from '../../components/turns/UnitSearchBar';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useWritePermission } from '../../hooks/usePermission';
import {
  filterEntries,
  searchEntries,
  selectBoardEntries,
  selectDuplicateUnitKeys,
  selectHasTurns,
} from '../../store/slices/boardSelectors';
import { selectHasSynced } from '../../store/slices/replicaSlice';
import { selectMember, selectProperties } from '../../store/slices/workspaceSelectors';

function getInitialFilters(member) {
  return member.role === 'Tech' ? { ...NO_FILTERS, techId: member.id } : NO_FILTERS;
}

export function BoardScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const properties = useSelector(selectProperties);
  const hasSynced = useSelector(selectHasSynced);
  const entries = useFocusedSelector(selectBoardEntries);
  const duplicateUnitKeys = useFocusedSelector(selectDuplicateUnitKeys);
  const hasTurns = useFocusedSelector(selectHasTurns);
  const canCreateProperty = useWritePermission('manageProperties');
  const canCreateTurn = useWritePermission('editTurn') && properties.length > 0;

  const [propertyId, setPropertyId] = useState(null);
  const [filters, setFilters] = useState(getInitialFilters(member));
  const [query, setQuery] = useState(null);

  const property = findRow(properties, propertyId);
  const isSearching = query !== null;
  const isFirstRun = hasSynced && !hasTurns && (canCreateProperty || canCreateTurn);

  const propertyEntries = useMemo(
    () => filterEntries(entries, { propertyId: property?.id }),
    [entries, property],
  );
  // A search ignores the filters, so that it finds any active unit.
  const visibleEntries = useMemo(
    () => (isSearching ? searchEntries(entries, query) : filterEntries(propertyEntries, filters)),
    [entries, propertyEntries, filters, isSearching, query],
  );
  const openTurn = useCallback(
    (turnId) => navigation.navigate('TurnDetail', { turnId }),
    [navigation],
  );

  function showAllEntries() {
    setPropertyId(null);
    setFilters(NO_FILTERS);
    setQuery(null);
  }

  const header = isSearching ? (
    <UnitSearchBar query={query} onChange={setQuery} onClose={() => setQuery(null)} />
  ) : (
    <BoardHeader
      property={property}
      entries={visibleEntries}
      hasTurns={hasTurns}
      onSelectProperty={setPropertyId}
      onSearch={() => setQuery('')}
    />
  );
  const newTurnButton = canCreateTurn && !isFirstRun && !isSearching && (
    <FloatingButton
      icon="add"
      label={t('board:addTurn')}
      accessibilityLabel={t('turns:form.newTitle')}
      onPress={() => navigation.navigate('TurnForm', { propertyId: property?.id })}
    />
  );
  const emptyState = (
    <BoardEmptyState
      hasEntries={entries.length > 0}
      isSearching={isSearching}
      filters={filters}
      onShowAll={showAllEntries}
    />
  );

  return (
    <Screen
      header={header}
      actions={isFirstRun && <FirstRunButton />}
      floatingAction={newTurnButton}
    >
      <List
        // A new key resets the scroll position.
        key={isSearching ? 'search' : propertyId}
        data={visibleEntries}
        emptyState={isFirstRun ? <FirstRunGuide /> : emptyState}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          entries.length > 0 && !isSearching ? (
            <BoardFilters entries={propertyEntries} filters={filters} onChange={setFilters} />
          ) : null
        }
        renderItem={({ item: entry }) => (
          <TurnCard
            entry={entry}
            isDuplicate={duplicateUnitKeys.has(entry.unitKey)}
            onOpen={openTurn}
          />
        )}
      />
    </Screen>
  );
}
