import { getNextVendorStatus, VENDOR_STATUSES } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TRADE_ICONS } from '../../config/appearance';
import { useFormat } from '../../hooks/useFormat';
import { selectVendorsById } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';
import { Button, ButtonRow, Card, Icon, IconButton, StepBar, SummaryRow, Text } from '../common';
import { AssignmentBadge } from './AssignmentBadge';
import { ScheduleWarning } from './ScheduleWarning';
import { useAssignmentMenu } from './useAssignmentMenu';
import { useContactMethods } from './useContactMethods';
import { useStallDescription } from './useStallDescription';
import { useStatusStep } from './useStatusStep';

/** This many contact buttons fit beside the status button. The menu has the others. */
const MAX_CONTACT_BUTTON_COUNT = 2;

function AssignmentProgress({ assignment, stallCause }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const stallDescription = useStallDescription(assignment, stallCause);
  return (
    <>
      <StepBar
        doneCount={VENDOR_STATUSES.indexOf(assignment.status) + 1}
        stepCount={VENDOR_STATUSES.length}
      />
      <Text variant="secondary" color="mutedText">
        {t(`common:vendorStatuses.${assignment.status}`)}
        {' · '}
        <Text variant="secondary" color={stallCause ? 'danger' : 'mutedText'}>
          {stallDescription ??
            t('vendors:assignment.lastUpdate', {
              time: formatDateTime(assignment.statusChangedAt),
            })}
        </Text>
      </Text>
    </>
  );
}

/** One vendor on a turn. A completed assignment collapses, and its menu takes over the contact buttons. */
export function AssignmentCard({ turn, assignment, stallCause, canManage }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const vendor = useSelector((state) => selectVendorsById(state)[assignment.vendorId]);
  const contactMethods = useContactMethods(vendor);
  const { stepStatus, isThrottled } = useStatusStep();
  const { trade, scheduledDate, note } = assignment;
  const nextStatus = getNextVendorStatus(assignment.status);
  const contactButtons = canManage
    ? contactMethods.slice(0, MAX_CONTACT_BUTTON_COUNT)
    : contactMethods;
  const contactItems = nextStatus ? contactMethods.slice(contactButtons.length) : contactMethods;
  const hasMenu = canManage || contactItems.length > 0;

  function stepTo(toStatus) {
    stepStatus(assignment, toStatus, `${vendor.name}: ${t(`common:vendorStatuses.${toStatus}`)}`);
  }

  const { openMenu, sheet } = useAssignmentMenu({
    turn,
    assignment,
    vendor,
    contactItems,
    canManage,
    onStep: stepTo,
  });
  const dateText = scheduledDate ? formatWeekdayDate(scheduledDate) : t('vendors:unscheduled');

  return (
    <Card style={styles.card}>
      <SummaryRow
        icon={TRADE_ICONS[trade]}
        title={vendor.name}
        subtitle={`${t(`common:trades.${trade}`)} · ${dateText}`}
        badge={<AssignmentBadge assignment={assignment} isStalled={Boolean(stallCause)} />}
        statusLabel={t(
          stallCause ? 'vendors:stall.badge' : `common:vendorStatuses.${assignment.status}`,
        )}
        trailing={hasMenu && <Icon name="ellipsis-vertical" size={18} color="mutedText" />}
        onPress={hasMenu ? openMenu : undefined}
      />
      {Boolean(note) && (
        <Text variant="secondary" style={styles.note}>
          {note}
        </Text>
      )}
      {nextStatus && (
        <View style={styles.body}>
          <AssignmentProgress assignment={assignment} stallCause={stallCause} />
          <ScheduleWarning turn={turn} scheduledDate={scheduledDate} />
          {(canManage || contactButtons.length > 0) && (
            <ButtonRow>
              {contactButtons.map(({ icon, accessibilityLabel, onPress }) => (
                <IconButton
                  key={icon}
                  variant="secondary"
                  icon={icon}
                  label={accessibilityLabel}
                  onPress={onPress}
                />
              ))}
              {canManage && (
                <Button
                  variant="tinted"
                  label={t(`vendors:stepTo.${nextStatus}`)}
                  accessibilityLabel={`${t(`vendors:stepTo.${nextStatus}`)}, ${vendor.name}`}
                  icon="arrow-forward"
                  isDisabled={isThrottled}
                  onPress={() => stepTo(nextStatus)}
                />
              )}
            </ButtonRow>
          )}
        </View>
      )}
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingVertical: SPACING.tiny },
  note: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.medium },
  body: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.medium },
});
