import { getNextVendorStatus } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmSheet } from '../common';
import { useStatusStep } from './useStatusStep';

/** Steps a Vendor's open job forward. The last step asks first, since a Vendor cannot step back. */
export function JobStepButton({ job }) {
  const { t } = useTranslation();
  const { stepStatus, isThrottled } = useStatusStep();
  const [isConfirming, setIsConfirming] = useState(false);
  const nextStatus = getNextVendorStatus(job.assignment.status);

  function stepForward() {
    return stepStatus(job.assignment, nextStatus, t(`vendors:job.stepped.${nextStatus}`));
  }

  return (
    <>
      <Button
        icon="checkmark"
        label={t(`vendors:job.stepTo.${nextStatus}`)}
        isDisabled={isThrottled}
        style={styles.button}
        onPress={nextStatus === 'completed' ? () => setIsConfirming(true) : stepForward}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive={false}
          title={t('vendors:job.finish.title', { unit: job.turn.unit })}
          message={t('vendors:job.finish.message')}
          confirmLabel={t('vendors:job.finish.confirm')}
          cancelLabel={t('vendors:job.finish.cancel')}
          onConfirm={stepForward}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 72 },
});
