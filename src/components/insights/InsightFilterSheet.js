import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectProperties } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';
import { Button, Chip, Field, OptionRow, RowGroup, Sheet } from '../common';

const PERIODS_IN_DAYS = [30, 90, 180, 365];

export function InsightFilterSheet({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const properties = useSelector(selectProperties);

  return (
    <Sheet
      title={t('insights:filters')}
      actions={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Field label={t('insights:period')}>
        <View style={styles.periods}>
          {PERIODS_IN_DAYS.map((periodDays) => (
            <Chip
              key={periodDays}
              label={t(`insights:periods.${periodDays}`)}
              isSelected={filters.periodDays === periodDays}
              onPress={() => onChange({ ...filters, periodDays })}
            />
          ))}
        </View>
      </Field>
      <Field label={t('insights:property')}>
        <RowGroup>
          {[{ id: null, name: t('common:allProperties') }, ...properties].map(({ id, name }) => (
            <OptionRow
              key={String(id)}
              title={name}
              isSelected={filters.propertyId === id}
              onPress={() => onChange({ ...filters, propertyId: id })}
            />
          ))}
        </RowGroup>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
