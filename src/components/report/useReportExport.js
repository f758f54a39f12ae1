import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useToast } from '../../hooks/useToast';
import { getPhotoSource } from '../../services/photos/getPhotoSource';
import { listReportPhotos } from '../../services/report/buildReport';
import { loadReportPhotos } from '../../services/report/loadReportPhotos';
import { renderReportHtml } from '../../services/report/renderReportHtml';

/**
 * Returns `exportReport('print'|'share')`, which shows its own errors, and the `runningExport`:
 * `{target, doneCount, totalCount}` with counts of photos, or `null`.
 */
export function useReportExport(report) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const [runningExport, setRunningExport] = useState(null);

  async function runExport(target) {
    const { printer } = services;
    const photos = listReportPhotos(report);
    const onProgress = (doneCount) =>
      setRunningExport({ target, doneCount, totalCount: photos.length });
    onProgress(0);
    const getSource = (photo, size) => getPhotoSource(services, photo, size);
    const dataUrisById = await loadReportPhotos(photos, { printer, getSource, onProgress });
    // Leaving the screen cancels the export.
    if (!navigation.isFocused()) return;

    const missingCount = photos.length - dataUrisById.size;
    if (missingCount > 0) showToast(t('report:photos.missingCount', { count: missingCount }));
    const html = renderReportHtml(report, { t, dataUrisById });
    await (target === 'print' ? printer.printHtml(html) : printer.sharePdf(html, report.fileName));
  }

  const exportReport = useSingleFlight(async (target) => {
    await runExport(target).catch(() => showToast(t('report:exportFailed')));
    setRunningExport(null);
  });

  return { exportReport, runningExport };
}
