import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../src/components/common';
import { RADII, SPACING, TAP_SIZE, TYPOGRAPHY, useTheme } from '../../src/theme';

export function DatePicker({ title, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const inputRef = useRef(null);
  const inputStyle = {
    height: TAP_SIZE,
    padding: `0 ${SPACING.gutter}px`,
    border: 0,
    borderRadius: RADII.card,
    font: `${TYPOGRAPHY.body.fontSize}px ${TYPOGRAPHY.body.fontFamily}`,
    color: colors.text,
    background: colors.field,
    colorScheme: scheme,
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <Button
          label={t('common:done')}
          onPress={() => onSelect(inputRef.current.value || value)}
        />
      }
    >
      <input
        ref={inputRef}
        type="date"
        aria-label={title}
        defaultValue={value}
        style={inputStyle}
      />
    </Sheet>
  );
}
