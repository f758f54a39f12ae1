import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button, ProgressBar, Text } from '../common';
import { useReportExport } from './useReportExport';

/** Print and Share as PDF, with the progress of the running export. */
export function ReportActions({ report }) {
  const { t } = useTranslation();
  const { exportReport, runningExport } = useReportExport(report);
  const { target, ...progress } = runningExport ?? {};
  return (
    <>
      {progress.doneCount < progress.totalCount && (
        <View style={styles.progress}>
          <ProgressBar {...progress} />
          <Text variant="secondary" color="mutedText">
            {t('report:photos.progress', progress)}
          </Text>
        </View>
      )}
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('report:print')}
        isLoading={target === 'print'}
        onPress={() => exportReport('print')}
      />
      <Button
        icon="share-outline"
        label={t('report:share')}
        isLoading={target === 'share'}
        onPress={() => exportReport('share')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
});
