import { canBulkPass } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from '../common';

/** Ends a section of `buildAreaSections` with an `isBulkPass` item while some of its items can be passed at once. */
export function appendBulkPassItem(section) {
  const resultIds = section.items.filter(canBulkPass).map(({ id }) => id);
  if (resultIds.length === 0) return section;
  const area = section.title;
  const bulkPassItem = { id: `bulkPass:${area}`, isBulkPass: true, area, resultIds };
  return { ...section, items: [...section.items, bulkPassItem] };
}

export function BulkPassRow({ area, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="tinted"
        icon="checkmark-done"
        label={t('inspections:checklist.passRest', { area })}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
});
