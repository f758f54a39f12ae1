import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, SPACING } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** At a larger scale, a root title is truncated beside three icon buttons at 320 pt. */
const MAX_ROOT_TITLE_FONT_SCALE = 1.25;

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.isRoot] The header of a tab: a large title and no Back button.
 * @param {() => void} [props.onSubtitlePress] Makes the titles a button with a disclosure arrow.
 * @param {React.ReactNode} [props.children] Icon buttons at the right.
 */
export function ScreenHeader({ title, subtitle, isRoot = false, onSubtitlePress, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titles = (
    <>
      <Text
        role="heading"
        variant={isRoot ? 'title' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={isRoot ? MAX_ROOT_TITLE_FONT_SCALE : MAX_PINNED_FONT_SCALE}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <View style={styles.subtitleRow}>
          <Text variant="secondary" color="mutedText" numberOfLines={2} style={styles.subtitle}>
            {subtitle}
          </Text>
          {onSubtitlePress && <Icon name="chevron-down" size={14} color="mutedText" />}
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.header, isRoot && styles.rootHeader, !children && styles.withoutButtons]}>
      {!isRoot && (
        <IconButton
          icon="chevron-back"
          label={t('common:back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {onSubtitlePress ? (
        <Touchable label={`${title}, ${subtitle}`} style={styles.titles} onPress={onSubtitlePress}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.tiny,
    paddingVertical: 6,
  },
  rootHeader: { paddingLeft: SPACING.gutter },
  withoutButtons: { paddingRight: SPACING.gutter },
  titles: { flex: 1, justifyContent: 'center' },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  subtitle: { flexShrink: 1 },
});
