import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUNDS_BY_VARIANT = { plain: 'transparent', secondary: 'field', primary: 'action' };

/** @param {{icon: string, label: string, variant?: 'plain'|'secondary'|'primary', color?: string, count?: number}} props */
export function IconButton({
  icon,
  variant = 'plain',
  color = variant === 'primary' ? 'onAction' : 'text',
  count,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: colors[BACKGROUNDS_BY_VARIANT[variant]] },
        props.isDisabled && styles.disabled,
      ]}
      {...props}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  disabled: { opacity: 0.4 },
});
