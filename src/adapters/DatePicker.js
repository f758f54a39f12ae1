import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '../components/common';
import { getDeviceDate } from '../services/getDeviceDate';
import { useTheme } from '../theme';

/** Opens the dialog once. The library's component would reset the selected day on each render. */
function AndroidDatePicker({ value, onSelect, onClose }) {
  const [initialDate] = useState(() => dayjs(value).toDate());
  const handleSelect = useEffectEvent(onSelect);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: initialDate,
      onValueChange: (_event, date) => handleSelect(getDeviceDate(date)),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate]);

  return null;
}

function IosDatePicker({ title, value, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(() => dayjs(value).toDate());
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={<Button label={t('common:done')} onPress={() => onSelect(getDeviceDate(date))} />}
    >
      <DateTimePicker
        display="inline"
        value={date}
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.action}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </Sheet>
  );
}

/** The system's date picker, open while mounted. `value` and the argument of `onSelect` are `YYYY-MM-DD` dates. */
export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
