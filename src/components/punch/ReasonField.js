import { REASON_CODES } from '@keyturn/domain';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING, TAP_SIZE, TYPOGRAPHY, useTheme } from '../../theme';
import { Button, Field, PickerBox, Sheet, Text, useFieldBoxStyle } from '../common';

function ReasonPicker({ value, onChange, ...pickerProps }) {
  const { t } = useTranslation();
  return (
    <Picker
      // The native pickers forward `accessibilityLabel` but not `aria-label`.
      accessibilityLabel={t('punch:evidence.reason')}
      selectedValue={value}
      onValueChange={(reasonCode) => onChange(reasonCode)}
      {...pickerProps}
    >
      <Picker.Item value="" label={t('punch:evidence.chooseReason')} />
      {REASON_CODES.map((code) => (
        <Picker.Item key={code} value={code} label={t(`common:reasons.${code}`)} />
      ))}
    </Picker>
  );
}

/** Subscribes to the field itself: a sheet passes props on one render late, which would turn the wheel back. */
function ReasonWheel({ form }) {
  const { colors } = useTheme();
  const { value, onChange } = useReasonController(form);
  // The wheel's text is black unless `itemStyle` sets a colour.
  return <ReasonPicker value={value} itemStyle={{ color: colors.text }} onChange={onChange} />;
}

/** iOS draws the picker as a wheel of 216 pt, so a box opens it in a sheet. */
function WheelBox({ form }) {
  const { t } = useTranslation();
  const { value, error } = useReasonController(form);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PickerBox
        label={t('punch:evidence.reason')}
        valueText={value ? t(`common:reasons.${value}`) : undefined}
        placeholder={t('punch:evidence.chooseReason')}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('punch:evidence.reason')}
          actions={<Button label={t('common:done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <ReasonWheel form={form} />
        </Sheet>
      )}
    </>
  );
}

/** Android draws the picker as one line that opens a system dialog. */
function DialogBox({ form }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, error, onChange } = useReasonController(form);
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });
  return (
    <View style={[boxStyle, styles.dialogBox]}>
      <ReasonPicker
        value={value}
        prompt={t('punch:evidence.reason')}
        dropdownIconColor={colors.text}
        style={[
          styles.dialogPicker,
          { color: value ? colors.text : colors.mutedText, backgroundColor: colors.transparent },
        ]}
        onChange={onChange}
      />
    </View>
  );
}

/** The `reasonCode` field of the Evidence sheet. Its value is `''` until a reason is chosen. */
export function ReasonField({ form }) {
  const { t } = useTranslation();
  const { error } = useReasonController(form);
  return (
    <Field errorMessage={error?.message}>
      <Text variant="sectionLabel" color="mutedText" style={styles.label}>
        {t('punch:evidence.orReason')}
      </Text>
      {Platform.OS === 'ios' ? <WheelBox form={form} /> : <DialogBox form={form} />}
    </Field>
  );
}

function useReasonController(form) {
  const { field, fieldState } = useController({ control: form.control, name: 'reasonCode' });

  function onChange(reasonCode) {
    field.onChange(reasonCode);
    form.clearErrors('note');
  }

  return { value: field.value, error: fieldState.error, onChange };
}

const { fontFamily, fontSize } = TYPOGRAPHY.body;

const styles = StyleSheet.create({
  label: { paddingVertical: SPACING.tiny },
  dialogBox: { paddingHorizontal: SPACING.medium },
  dialogPicker: { flex: 1, minWidth: 0, height: TAP_SIZE, borderWidth: 0, fontFamily, fontSize },
});
