import { findRow } from '@keyturn/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { EvidenceSheet } from './EvidenceSheet';

/** Reopens the Evidence sheet that `useCaptureRecovery` passes in the route's `resumedCapture` param. */
export function ResumedEvidenceSheet({ punchItems }) {
  const navigation = useNavigation();
  const { resumedCapture } = useRoute().params;
  const item = resumedCapture && findRow(punchItems, resumedCapture.itemId);
  if (!item) return null;
  return (
    <EvidenceSheet
      item={item}
      initialDraft={resumedCapture.draft}
      onClose={() => navigation.setParams({ resumedCapture: undefined })}
    />
  );
}
