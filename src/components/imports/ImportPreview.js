import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { Button, Notice, ScreenBody } from '../common';
import { ImportActions } from './ImportActions';
import { ImportEntryList } from './ImportEntryList';
import { ImportSettings } from './ImportSettings';
import { useConfirmImport } from './useConfirmImport';
import { useImportPlan } from './useImportPlan';
import { usePropertyMatches } from './usePropertyMatches';

/** @param {{importFile: ReturnType<typeof import('./useImportFile').useImportFile>}} props */
export function ImportPreview({ importFile: { upload, isReading, error, correctPreview } }) {
  const { t } = useTranslation();
  const { preview } = upload;
  const propertyMatches = usePropertyMatches(preview.rows);
  const plan = useImportPlan(preview, propertyMatches.propertiesByLabel);
  const selectedEntries = plan.entries.filter(plan.isSelected);
  const form = useConfirmImport(selectedEntries);
  const isBusy = isReading || form.isSubmitting;

  function getButtonLabel() {
    if (isReading) return t('imports:reading');
    if (form.isSubmitting) return t('imports:importing');
    if (selectedEntries.length === 0) return t('imports:nothingToImport');
    return t('imports:confirm', { count: selectedEntries.length });
  }

  const actions = (
    <ImportActions errorMessage={error ? translateError(t, error) : form.formError}>
      <Button
        label={getButtonLabel()}
        isLoading={isBusy}
        isDisabled={selectedEntries.length === 0}
        onPress={form.submit}
      />
    </ImportActions>
  );

  return (
    <ScreenBody actions={actions}>
      <ImportEntryList plan={plan}>
        <ImportSettings
          preview={preview}
          propertyMatches={propertyMatches}
          isDisabled={isBusy}
          onCorrect={correctPreview}
        />
        {preview.skippedRows.length > 0 && (
          <Notice
            tone="warning"
            message={t('imports:unreadableRows', { count: preview.skippedRows.length })}
          />
        )}
      </ImportEntryList>
    </ScreenBody>
  );
}
