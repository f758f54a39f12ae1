import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Chip, ChipRow, IconButton, TextBox } from '../common';

const PHASE_FILTERS = [null, 'ready', 'cancelled'];

/** The search box and the phase chips. `onChange` receives the changed filters. */
export function HistoryFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const clearButton = filters.query !== '' && (
    <IconButton
      icon="close"
      label={t('history:clearSearch')}
      onPress={() => onChange({ query: '' })}
    />
  );

  return (
    <View style={styles.filters}>
      <TextBox
        icon="search-outline"
        label={t('history:search')}
        placeholder={t('history:searchPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={filters.query}
        trailing={clearButton}
        onChangeText={(query) => onChange({ query })}
      />
      <ChipRow>
        {PHASE_FILTERS.map((phase) => (
          <Chip
            key={String(phase)}
            label={t(`history:phases.${phase ?? 'all'}`)}
            isSelected={filters.phase === phase}
            onPress={() => onChange({ phase })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small },
});
