import { isTurnClosed, PHASE_SEQUENCE } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CLOSED_PHASE_APPEARANCE } from '../../config/appearance';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme';
import { StepBar, Text } from '../common';
import { UrgencyBadge } from './UrgencyBadge';

/** The phase, ready date, urgency and step bar below the title of Turn Detail. */
export function TurnStatus({ turn }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const isClosed = isTurnClosed(turn);
  const reachedPhase = turn.phase === 'cancelled' ? turn.lastActivePhase : turn.phase;
  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            {isClosed
              ? t('turns:closedOn', { date: formatWeekdayDate(turn.closedAt) })
              : t(`common:phases.${turn.phase}`)}
          </Text>
          <Text variant="secondary" color="mutedText">
            {isClosed
              ? t('turns:readOnly')
              : t('turns:readyOn', { date: formatWeekdayDate(turn.readyDate) })}
          </Text>
        </View>
        <UrgencyBadge turn={turn} />
      </View>
      <StepBar
        doneCount={PHASE_SEQUENCE.indexOf(reachedPhase) + 1}
        stepCount={PHASE_SEQUENCE.length}
        tone={CLOSED_PHASE_APPEARANCE[turn.phase]?.tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 10, paddingHorizontal: SPACING.gutter, paddingBottom: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  texts: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
