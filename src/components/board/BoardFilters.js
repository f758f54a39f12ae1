import { ACTIVE_PHASES } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { URGENCY_APPEARANCE } from '../../config/appearance';
import { filterEntries } from '../../store/slices/boardSelectors';
import { selectMember } from '../../store/slices/workspaceSelectors';
import { Chip, ChipRow, StatTile, StatTileRow } from '../common';

export const NO_FILTERS = { techId: null, phase: null, urgency: null };

/**
 * The urgency tiles and filter chips above the Board's cards.
 * @param {{entries: object[], filters: typeof NO_FILTERS, onChange: (filters: object) => void}} props `entries` are unfiltered.
 */
export function BoardFilters({ entries, filters, onChange }) {
  const { t } = useTranslation();
  const member = useSelector(selectMember);

  function getToggleProps(name, value) {
    const isSelected = filters[name] === value;
    return {
      isSelected,
      onPress: () => onChange({ ...filters, [name]: isSelected ? null : value }),
    };
  }

  return (
    <View style={styles.filters}>
      <StatTileRow>
        {Object.entries(URGENCY_APPEARANCE).map(([urgency, appearance]) => (
          <StatTile
            key={urgency}
            label={t(`board:urgencies.${urgency}`)}
            value={filterEntries(entries, { ...filters, urgency }).length}
            {...appearance}
            {...getToggleProps('urgency', urgency)}
          />
        ))}
      </StatTileRow>
      <ChipRow>
        {member.role === 'Tech' && (
          <Chip
            role="checkbox"
            label={t('board:filters.mine', {
              turnCount: filterEntries(entries, { techId: member.id }).length,
            })}
            {...getToggleProps('techId', member.id)}
          />
        )}
        <Chip
          label={t('board:filters.all', { turnCount: entries.length })}
          isSelected={Object.values(filters).every((value) => value === null)}
          onPress={() => onChange(NO_FILTERS)}
        />
        {ACTIVE_PHASES.map((phase) => (
          <Chip
            key={phase}
            label={t(`common:phases.${phase}`)}
            {...getToggleProps('phase', phase)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingBottom: 6 },
});
