import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { ConfirmSheet, OptionRow, RowGroup } from '../common';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

/** Removes one of a draft item's `photos`, by default the newest. */
export function RemovePhotoSheet({ turnId, photos, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const [evidenceId, setEvidenceId] = useState(() => photos[photos.length - 1].id);
  return (
    <ConfirmSheet
      title={t('inspections:removePhoto.title')}
      message={t('inspections:removePhoto.message')}
      confirmLabel={t('inspections:removePhoto.confirm')}
      onConfirm={() =>
        sync.submitActions([{ type: 'removeInspectionPhoto', args: { turnId, evidenceId } }])
      }
      onClose={onClose}
    >
      <RowGroup>
        {photos.map((photo, index) => (
          <OptionRow
            key={photo.id}
            title={t('inspections:removePhoto.option', { number: index + 1 })}
            leading={<PhotoThumbnail evidence={photo} />}
            isSelected={photo.id === evidenceId}
            onPress={() => setEvidenceId(photo.id)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
