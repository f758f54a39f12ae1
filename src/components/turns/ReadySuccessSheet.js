import { countDaysBetween } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { Badge, BadgeRow, Button, Sheet } from '../common';
import { ReadyEmblem } from './ReadyEmblem';

/** Confirms that `turn` has just become ready. */
export function ReadySuccessSheet({ turn, onClose }) {
  const { t } = useTranslation();
  const today = useToday(turn.propertyId);
  const turnDayCount = countDaysBetween(turn.moveOutDate, today);
  const earlyDayCount = countDaysBetween(today, turn.originalReadyDate);
  return (
    <Sheet
      title={t('turns:success.title', { unit: turn.unit })}
      message={t('turns:success.message')}
      actions={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ReadyEmblem />
      <View style={styles.figures}>
        <BadgeRow>
          {turnDayCount > 0 && (
            <Badge icon="time" label={t('turns:success.duration', { count: turnDayCount })} />
          )}
          {earlyDayCount >= 0 && (
            <Badge
              icon="checkmark-circle"
              tone="success"
              label={t('turns:success.early', { count: earlyDayCount })}
            />
          )}
        </BadgeRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', paddingBottom: SPACING.small },
});
