import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { deleteCaptureTarget, saveCaptureTarget } from '../../services/photos/captureTargetStorage';
import { selectMember } from '../../store/slices/workspaceSelectors';

/**
 * Returns `capturePhotos(source, target)`, which opens the `camera` or the `library` and resolves to
 * JPEG file URIs: none after a cancellation, a denied permission or a failure. It stores `target`
 * first, so that `useCaptureRecovery` can resume if the OS kills the app meanwhile.
 * @param {{onFailure?: (message: string) => void}} [options] By default a failure is shown as a toast.
 */
export function usePhotoCapture({ onFailure } = {}) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const showToast = useToast();
  const memberId = useSelector((state) => selectMember(state).id);
  const [isDenied, setIsDenied] = useState(false);
  const isPickerOpenRef = useRef(false);
  const showFailure = onFailure ?? showToast;

  const capturePhotos = useCallback(
    async (source, target) => {
      if (isPickerOpenRef.current) return [];
      isPickerOpenRef.current = true;
      try {
        await saveCaptureTarget(memberId, target);
        const openPicker = source === 'camera' ? photoPicker.takePhoto : photoPicker.choosePhotos;
        const result = await openPicker();
        setIsDenied(result.isDenied);
        return result.photoUris;
      } catch {
        showFailure(t(`photos:captureFailures.${source}`));
        return [];
      } finally {
        isPickerOpenRef.current = false;
        deleteCaptureTarget();
      }
    },
    [memberId, photoPicker, showFailure, t],
  );

  return { capturePhotos, isDenied };
}
