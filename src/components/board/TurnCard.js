import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { URGENCY_APPEARANCE } from '../../config/appearance';
import { useFormat } from '../../hooks/useFormat';
import { selectNow } from '../../store/slices/clockSlice';
import { selectMembersById, selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { SPACING, useTheme } from '../../theme';
import { Avatar, Badge, BadgeRow, Card, Icon, ProgressBar, Text } from '../common';
import { describeDaysToReady } from '../turns/UrgencyBadge';
import { listTurnTags } from './listTurnTags';

const COUNTDOWN_FONT_SCALE = 1.4;

function Countdown({ daysToReady, tone }) {
  const { t } = useTranslation();
  const captionKey = daysToReady > 0 ? 'board:card.left' : 'board:card.overdue';
  const isDueToday = daysToReady === 0;
  const count = Math.abs(daysToReady);
  return (
    <View style={styles.countdown}>
      <Text variant="heading" color={tone} maxFontSizeMultiplier={COUNTDOWN_FONT_SCALE}>
        {isDueToday ? t('board:card.due') : t('common:days', { count })}
      </Text>
      <Text variant="secondaryStrong" color={tone} maxFontSizeMultiplier={COUNTDOWN_FONT_SCALE}>
        {isDueToday ? t('board:card.today') : t(captionKey, { count })}
      </Text>
    </View>
  );
}

function CardFooter({ tech, progress: { doneCount, itemCount } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.border }]}>
      {tech ? (
        <Avatar name={tech.name} />
      ) : (
        <Icon name="person-circle-outline" size={28} color="mutedText" />
      )}
      <Text
        variant="secondary"
        color={tech ? 'text' : 'mutedText'}
        numberOfLines={1}
        style={styles.growing}
      >
        {tech?.name ?? t('turns:unassigned')}
      </Text>
      {itemCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar doneCount={doneCount} totalCount={itemCount} />
          <Text variant="secondary" color="mutedText">
            {doneCount}/{itemCount}
          </Text>
        </View>
      )}
    </View>
  );
}

/** @param {{entry: object, isDuplicate: boolean, onOpen: (turnId: string) => void}} props `entry` is an element of `selectBoardEntries`. */
export const TurnCard = memo(function TurnCard({ entry, isDuplicate, onOpen }) {
  const { turn, daysToReady, urgency, progress } = entry;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useSelector(selectNow);
  const property = useSelector(selectPropertiesById)[turn.propertyId];
  const tech = useSelector(selectMembersById)[turn.techId];
  // A covered Board keeps its entries, even those of a property that has left the member's scope.
  if (!property) return null;

  const { tone } = URGENCY_APPEARANCE[urgency];
  const title = t('common:unit', { unit: turn.unit });
  const phaseName = t(`common:phases.${turn.phase}`);
  const tags = listTurnTags(entry, { property, now, isDuplicate, t, formatDate });
  const accessibleName = [
    title,
    property.name,
    phaseName,
    describeDaysToReady(t, daysToReady),
    ...tags.map(({ label }) => label),
    tech?.name ?? t('turns:unassigned'),
    t('board:card.progress', { doneCount: progress.doneCount, count: progress.itemCount }),
  ].join(', ');

  return (
    <Card
      stripeTone={tone}
      label={accessibleName}
      style={styles.card}
      onPress={() => onOpen(turn.id)}
    >
      <View style={styles.header}>
        <View style={styles.growing}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="mutedText">
            {property.name} · {phaseName}
          </Text>
        </View>
        <Countdown daysToReady={daysToReady} tone={tone} />
      </View>
      {tags.length > 0 && (
        <BadgeRow>
          {tags.map((tag) => (
            <Badge key={tag.label} {...tag} />
          ))}
        </BadgeRow>
      )}
      <CardFooter tech={tech} progress={progress} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  header: { flexDirection: 'row', gap: SPACING.medium },
  growing: { flex: 1 },
  countdown: { alignItems: 'flex-end' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingTop: 10,
    borderTopWidth: 1,
  },
  progress: { width: '38%', flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
