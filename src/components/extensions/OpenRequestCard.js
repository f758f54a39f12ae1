import { countDaysBetween } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADII, SPACING, useTheme } from '../../theme';
import { Avatar, Card, Icon, Text, useScaledWindowWidth } from '../common';
import { RequestStatusBadge } from './RequestStatusBadge';
import { useAuthor } from './useAuthor';

/** Below this scaled window width, the text of two date tiles in one row breaks inside words. */
const MIN_ROW_LAYOUT_WIDTH = 300;

/** Returns "3 more days requested", counted from the turn's current ready date. */
export function describeRequest(t, turn, request) {
  const dayCount = countDaysBetween(turn.readyDate, request.proposedDate);
  return t('extensions:daysRequested', { count: Math.max(dayCount, 0) });
}

function DateTile({ label, date, tone, style }) {
  const { tones } = useTheme();
  const { formatDate } = useFormat();
  return (
    <View accessible style={[styles.tile, { backgroundColor: tones[tone].tint }, style]}>
      <Text variant="secondary" color={tone}>
        {label}
      </Text>
      <Text variant="heading" color={tone}>
        {formatDate(date)}
      </Text>
    </View>
  );
}

function Author({ name, text }) {
  return (
    <View style={styles.row}>
      <Avatar name={name} />
      <Text variant="secondary" color="mutedText" style={styles.growing}>
        {text}
      </Text>
    </View>
  );
}

function Escalation({ request }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name } = useAuthor(request.escalatedBy);
  return (
    <View style={[styles.escalation, { borderColor: colors.border }]}>
      {Boolean(request.decisionNote) && <Text>{request.decisionNote}</Text>}
      <Author name={name} text={t('extensions:escalatedBy', { name })} />
    </View>
  );
}

/** A pending or escalated request: both dates, the reason and who asked. */
export function OpenRequestCard({ turn, request }) {
  const { t } = useTranslation();
  const { name, byline } = useAuthor(request.requestedBy, request.requestedAt);
  const isStacked = useScaledWindowWidth() < MIN_ROW_LAYOUT_WIDTH;
  const cellStyle = !isStacked && styles.growing;
  return (
    <Card>
      <View style={isStacked ? styles.stack : styles.row}>
        <Text role="heading" variant="bodyStrong" style={cellStyle}>
          {describeRequest(t, turn, request)}
        </Text>
        <RequestStatusBadge status={request.status} />
      </View>
      <View style={isStacked ? styles.stack : styles.row}>
        <DateTile
          label={t('extensions:currentDate')}
          date={turn.readyDate}
          tone="neutral"
          style={cellStyle}
        />
        <View style={styles.arrow}>
          <Icon name={isStacked ? 'arrow-down' : 'arrow-forward'} size={20} />
        </View>
        <DateTile
          label={t('extensions:proposedDate')}
          date={request.proposedDate}
          tone="info"
          style={cellStyle}
        />
      </View>
      <Text>{request.reason}</Text>
      <Author name={name} text={byline} />
      {request.status === 'escalated' && <Escalation request={request} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  stack: { alignItems: 'flex-start', gap: SPACING.small },
  arrow: { alignSelf: 'center' },
  growing: { flex: 1 },
  tile: { alignSelf: 'stretch', padding: SPACING.medium, borderRadius: RADII.iconSquare },
  escalation: { gap: SPACING.medium, paddingTop: SPACING.medium, borderTopWidth: 1 },
});
