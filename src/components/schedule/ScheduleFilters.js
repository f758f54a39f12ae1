import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTechs } from '../../store/slices/teamSelectors';
import { selectVendors } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';
import { Chip, ChipRow, OptionSheet } from '../common';

/** @param {{kind: 'vendor'|'tech', choices: {id: string, name: string}[], selectedId: string|null}} props */
function FilterChip({ kind, choices, selectedId, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`schedule:filters.${kind}.title`);
  const allLabel = t(`schedule:filters.${kind}.all`);
  const label = choices.find(({ id }) => id === selectedId)?.name ?? allLabel;
  const options = [
    { value: null, label: allLabel },
    ...choices.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <Chip
        role="checkbox"
        trailingIcon="chevron-down"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={selectedId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={selectedId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** @param {{filter: {vendorId: string|null, techId: string|null}, onChange: (changedFields: object) => void}} props */
export function ScheduleFilters({ filter, onChange }) {
  const vendors = useSelector(selectVendors);
  const techs = useSelector(selectTechs);
  return (
    <View style={styles.filters}>
      <ChipRow>
        <FilterChip
          kind="vendor"
          choices={vendors}
          selectedId={filter.vendorId}
          onSelect={(vendorId) => onChange({ vendorId })}
        />
        <FilterChip
          kind="tech"
          choices={techs}
          selectedId={filter.techId}
          onSelect={(techId) => onChange({ techId })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
});
