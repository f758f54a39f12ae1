import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../common';
import { PhotoStrip } from '../photos/PhotoStrip';
import { ReasonBadge } from '../punch/ReasonBadge';
import { describeActivity } from './describeActivity';
import { NoteBubble } from './NoteBubble';

function TimelineMarker({ icon, tone, hasLine }) {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.marker}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={18} color={tone} />
      </View>
      {hasLine && <View style={[styles.line, { backgroundColor: colors.border }]} />}
    </View>
  );
}

function Summary({ title, details, byline, onOpenReport }) {
  const { t } = useTranslation();
  const texts = (
    <View style={styles.texts}>
      <Text variant="bodyStrong">{title}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="secondary">
          {detail}
        </Text>
      ))}
      <Text variant="secondary" color="mutedText">
        {byline}
      </Text>
    </View>
  );
  if (!onOpenReport) return texts;
  return (
    <Touchable
      label={[title, ...details, byline, t('activity:openReport')].join(', ')}
      style={styles.reportLink}
      onPress={onOpenReport}
    >
      {texts}
      <Icon name="chevron-forward" size={20} color="mutedText" />
    </Touchable>
  );
}

/**
 * One activity entry on a timeline.
 * @param {object} props
 * @param {object} props.entry
 * @param {object[]} [props.photos] The entry's evidence rows of type `photo`.
 * @param {boolean} [props.isLast] Omits the line to the next entry.
 * @param {boolean} [props.showsDate] For a timeline without day headings.
 * @param {() => void} [props.onOpenReport] Makes the entry a button.
 */
export function ActivityRow({
  entry,
  photos = [],
  isLast = false,
  showsDate = false,
  onOpenReport,
}) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormat();
  const {
    icon,
    tone,
    title,
    details = [],
    reasonCode,
    note,
  } = describeActivity(entry, { t, formatDate });
  const time = showsDate ? formatDateTime(entry.at) : formatTime(entry.at);
  const byline = [entry.actorName, t(`common:roles.${entry.actorRole}`), time].join(' · ');

  return (
    <View style={styles.row}>
      <TimelineMarker icon={icon} tone={tone} hasLine={!isLast} />
      <View style={[styles.content, isLast && styles.lastContent]}>
        <Summary title={title} details={details} byline={byline} onOpenReport={onOpenReport} />
        <ReasonBadge reasonCode={reasonCode} />
        <PhotoStrip turnId={entry.turnId} photos={photos} size={72} />
        <NoteBubble text={note} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium },
  marker: { alignItems: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  line: { flex: 1, width: 2 },
  content: { flex: 1, gap: SPACING.small, paddingBottom: 20 },
  lastContent: { paddingBottom: SPACING.tiny },
  texts: { flexGrow: 1, flexShrink: 1 },
  reportLink: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
