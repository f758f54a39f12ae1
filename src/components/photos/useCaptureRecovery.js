import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { recoverCapture } from '../../services/photos/recoverCapture';
import { buildResultPhotoActions } from '../inspections/buildResultPhotoActions';

/** After the OS killed the app while the camera was open, returns to the same item with the photo, if one was taken. */
export function useCaptureRecovery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const sync = useSync();
  const showToast = useToast();

  function resumePunchItem({ target: { turnId, itemId, draft }, photoUris, hasFailed }) {
    const resumedCapture = {
      itemId,
      hasFailed,
      draft: { ...draft, photoUris: [...draft.photoUris, ...photoUris] },
    };
    navigation.navigate('TurnDetail', { turnId, tab: 'punch', resumedCapture });
  }

  async function resumeInspection({
    target: { turnId, itemId },
    inspectionId,
    photoUris,
    hasFailed,
  }) {
    navigation.navigate('Inspection', { turnId, inspectionId, resultId: itemId });
    if (hasFailed) showToast(t('photos:recoveryFailure'));
    if (photoUris.length === 0) return;
    await sync.submitActions(buildResultPhotoActions({ turnId, resultId: itemId, photoUris }));
  }

  const resumeCapture = useEffectEvent(async () => {
    try {
      const capture = await recoverCapture(services);
      if (!capture) return;
      if (capture.inspectionId) await resumeInspection(capture);
      else resumePunchItem(capture);
    } catch (error) {
      showToast(translateError(t, error));
    }
  });

  useEffect(() => {
    resumeCapture();
  }, []);
}
