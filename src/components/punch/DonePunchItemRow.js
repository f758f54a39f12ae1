import { findRow } from '@keyturn/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useByline } from '../../hooks/useByline';
import { areRowListsEqual, selectItemEvidence } from '../../store/slices/punchSelectors';
import { Text } from '../common';
import { openPhotoViewer } from '../photos/openPhotoViewer';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { UploadStatus, useUploadStatus } from '../photos/UploadStatus';
import { areRowPropsEqual, PunchRowLayout } from './PunchRowLayout';

/** A completed punch item: who and when, its reason or its latest photo, and the upload state. */
export const DonePunchItemRow = memo(function DonePunchItemRow({ item, showsArea, onPress }) {
  const { t } = useTranslation();
  const byline = useByline(item.doneBy, item.doneAt);
  const evidence = useSelector((state) => selectItemEvidence(state, item), areRowListsEqual);
  const photos = evidence.filter(({ type }) => type === 'photo');
  const uploadStatus = useUploadStatus(photos);
  const reasonCode = findRow(evidence, item.evidenceId)?.reasonCode;
  const reason = reasonCode && t(`common:reasons.${reasonCode}`);

  const lastIndex = photos.length - 1;
  const thumbnail = photos.length > 0 && (
    <PhotoThumbnail
      evidence={photos[lastIndex]}
      size={44}
      onPress={() => openPhotoViewer(item.turnId, photos, lastIndex)}
    />
  );

  return (
    <PunchRowLayout
      item={item}
      showsArea={showsArea}
      spokenDetails={[byline, reason, uploadStatus?.label]}
      accessibilityHint={t('punch:detailsHint')}
      trailing={thumbnail}
      onPress={(event) => onPress(item, event)}
    >
      <Text variant="secondary" color="mutedText">
        {byline}
      </Text>
      {reason && (
        <Text variant="secondaryStrong" color="mutedText">
          {reason}
        </Text>
      )}
      <UploadStatus photos={photos} />
    </PunchRowLayout>
  );
}, areRowPropsEqual);
