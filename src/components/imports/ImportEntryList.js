import { groupBy, IMPORT_STATUSES } from '@keyturn/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button, Chip, ChipRow, EmptyState, GroupedRow, List, Text } from '../common';
import { ImportEntryRow } from './ImportEntryRow';
import { getEntryKey } from './useImportPlan';

function SelectionBar({ entries, plan }) {
  const { t } = useTranslation();
  const selectableEntries = entries.filter(({ fields }) => fields);
  if (selectableEntries.length === 0) return null;

  const selectedCount = selectableEntries.filter(plan.isSelected).length;
  const recommendedEntries = selectableEntries.filter(({ status }) => status !== 'skipped');
  return (
    <View style={styles.selectionBar}>
      <Text variant="sectionLabel" color="mutedText" style={styles.selectedCount}>
        {t('imports:selectedCount', { count: selectedCount })}
      </Text>
      {selectedCount > 0 ? (
        <Button
          isCompact
          variant="link"
          label={t('imports:selectNone')}
          onPress={() => plan.selectEntries(selectableEntries, false)}
        />
      ) : (
        <Button
          isCompact
          variant="link"
          label={t('imports:selectAll')}
          onPress={() =>
            plan.selectEntries(
              recommendedEntries.length > 0 ? recommendedEntries : selectableEntries,
              true,
            )
          }
        />
      )}
    </View>
  );
}

/** The entries of `plan`, with a filter by status. `children` scroll above them. */
export function ImportEntryList({ plan, children }) {
  const { t } = useTranslation();
  const [chosenFilter, setChosenFilter] = useState('all');
  const entriesByFilter = useMemo(
    () => groupBy(plan.entries, ({ status }) => status).set('all', plan.entries),
    [plan.entries],
  );
  const statuses = IMPORT_STATUSES.filter((status) => entriesByFilter.has(status));
  const activeFilter = entriesByFilter.has(chosenFilter) ? chosenFilter : 'all';
  const entries = entriesByFilter.get(activeFilter);

  function renderItem({ item: entry, index }) {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
        <ImportEntryRow
          entry={entry}
          isSelected={plan.isSelected(entry)}
          onSelect={plan.selectEntries}
        />
      </GroupedRow>
    );
  }

  const header = (
    <View style={styles.header}>
      {children}
      <View>
        {statuses.length > 1 && (
          <ChipRow>
            {['all', ...statuses].map((filter) => (
              <Chip
                key={filter}
                label={`${t(`imports:filters.${filter}`)} ${entriesByFilter.get(filter).length}`}
                isSelected={filter === activeFilter}
                onPress={() => setChosenFilter(filter)}
              />
            ))}
          </ChipRow>
        )}
        <SelectionBar entries={entries} plan={plan} />
      </View>
    </View>
  );

  return (
    <List
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      emptyState={
        <EmptyState
          icon="search"
          title={t('imports:noRows.title')}
          message={t('imports:noRows.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingBottom: SPACING.small },
  selectionBar: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.small },
  selectedCount: { flex: 1, paddingLeft: SPACING.tiny },
});
