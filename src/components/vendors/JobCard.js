import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TRADE_ICONS } from '../../config/appearance';
import { SPACING } from '../../theme';
import { Badge, BadgeRow, Card, Text } from '../common';
import { JOB_GROUP_TONES, JobDateBadge, JobStatusBadge, useJobLabels } from './JobBadges';

/** One job on a Vendor's Board. */
export const JobCard = memo(function JobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statusLabel, dateLabel } = useJobLabels(job);
  const { turn, property, assignment } = job;
  const title = t('common:unit', { unit: turn.unit });

  return (
    <Card
      stripeTone={JOB_GROUP_TONES[job.group]}
      label={[title, property.name, dateLabel, statusLabel].join(', ')}
      onPress={() => navigation.navigate('VendorJob', { turnId: turn.id, assignmentId: job.id })}
    >
      <View>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <JobStatusBadge job={job} />
        </View>
        <Text variant="secondary" color="mutedText">
          {[property.name, property.address].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {Boolean(assignment.note) && <Text numberOfLines={2}>{assignment.note}</Text>}
      <BadgeRow>
        <JobDateBadge job={job} />
        <Badge
          label={t(`common:trades.${assignment.trade}`)}
          icon={TRADE_ICONS[assignment.trade]}
        />
      </BadgeRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    marginBottom: SPACING.tiny,
  },
  title: { flexShrink: 1 },
});
