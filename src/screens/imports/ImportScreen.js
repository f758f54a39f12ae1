import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton, ScreenFrame, ScreenHeader } from '../../components/common';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { ImportStart } from '../../components/imports/ImportStart';
import { ImportUnavailable } from '../../components/imports/ImportUnavailable';
import { useImportFile } from '../../components/imports/useImportFile';
import { selectIsReadOnly, selectProperties } from '../../store/slices/workspaceSelectors';

export function ImportScreen() {
  const { t } = useTranslation();
  const isReadOnly = useSelector(selectIsReadOnly);
  const properties = useSelector(selectProperties);
  const importFile = useImportFile();
  const { upload, chooseFile } = importFile;
  const isAvailable = !isReadOnly && properties.length > 0;

  function renderBody() {
    if (!isAvailable) return <ImportUnavailable />;
    if (!upload) return <ImportStart importFile={importFile} />;
    // The key resets the property choices and the selection for another file or sheet.
    return (
      <ImportPreview key={`${upload.id}/${upload.preview.sheetName}`} importFile={importFile} />
    );
  }

  const header = (
    <ScreenHeader title={t('imports:title')} subtitle={upload?.file.name}>
      {isAvailable && upload && (
        <IconButton
          icon="folder-open-outline"
          label={t('imports:chooseAnotherFile')}
          onPress={chooseFile}
        />
      )}
    </ScreenHeader>
  );
  return <ScreenFrame header={header}>{renderBody()}</ScreenFrame>;
}
