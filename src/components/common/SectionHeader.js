import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Text } from './Text';

export function SectionHeader({ title, detail }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="sectionLabel" color="mutedText" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="mutedText">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A `SectionHeader` above its content, for use in `ScrollContent`. */
export function Section({ title, detail, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.medium,
  },
  title: { flex: 1 },
  section: { marginTop: -SPACING.medium },
});
