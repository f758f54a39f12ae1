import { findRow } from '@keyturn/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EvidenceSheet } from './EvidenceSheet';

/** Reopens the Evidence sheet that `useCaptureRecovery` passes in the route's `resumedCapture` param. */
export function ResumedEvidenceSheet({ punchItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resumedCapture } = useRoute().params;
  const item = resumedCapture && findRow(punchItems, resumedCapture.itemId);
  if (!item) return null;
  return (
    <EvidenceSheet
      item={item}
      initialDraft={resumedCapture.draft}
      message={resumedCapture.hasFailed ? t('photos:recoveryFailure') : undefined}
      onClose={() => navigation.setParams({ resumedCapture: undefined })}
    />
  );
}
