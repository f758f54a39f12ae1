import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, TextField } from '../common';

/** The `area` field of a `useAppForm` form: free text, with the existing `areas` as quick choices. */
export function AreaField({ form, areas }) {
  const { t } = useTranslation();
  const selectedArea = useWatch({ control: form.control, name: 'area' });
  return (
    <View>
      <TextField
        submitsForm
        form={form}
        name="area"
        label={t('properties:item.area')}
        placeholder={t('properties:item.areaPlaceholder')}
      />
      <ChipRow>
        {areas.map((area) => (
          <Chip
            key={area}
            label={area}
            isSelected={area === selectedArea}
            onPress={() => form.setValue('area', area, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
