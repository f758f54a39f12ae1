import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

/** A boolean field of a `useAppForm` form. The whole row toggles it, since a system switch is too small for gloves. */
export function SwitchField({ form, name, label, hint, icon }) {
  const { colors } = useTheme();
  const { field } = useController({ control: form.control, name });
  const indicator = (
    <View
      style={[
        styles.track,
        field.value && styles.checkedTrack,
        { backgroundColor: field.value ? colors.action : colors.mutedText },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onAction }]} />
    </View>
  );
  return (
    <RowGroup>
      <ListRow
        role="switch"
        aria-checked={field.value}
        title={label}
        subtitle={hint}
        icon={icon}
        trailing={indicator}
        onPress={() => field.onChange(!field.value)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill },
});
