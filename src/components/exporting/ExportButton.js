import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { Button } from '../common';
import { useTurnExport } from './useTurnExport';

/** Shares `turnStates` as a spreadsheet. `title` becomes part of the file name. */
export function ExportButton({ turnStates, title }) {
  const { t } = useTranslation();
  const { exportSpreadsheet } = useTurnExport();
  const form = useAppForm({
    defaultValues: {},
    onSubmit: () => exportSpreadsheet(turnStates, title),
  });

  return (
    <Button
      icon="share-outline"
      label={t('exporting:exportSpreadsheet')}
      isLoading={form.isSubmitting}
      onPress={form.submit}
    />
  );
}
