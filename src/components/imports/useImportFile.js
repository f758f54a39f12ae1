import { DomainError, LIMITS, MEGABYTE } from '@keyturn/domain';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { previewImport } from '../../services/api/importsApi';
import { createId } from '../../services/createId';

function assertFileSize({ size }) {
  if (size > LIMITS.importBytes) {
    throw new DomainError(
      'import_file_too_large',
      `File size ${size} exceeds ${LIMITS.importBytes} bytes`,
      { limit: LIMITS.importBytes / MEGABYTE },
    );
  }
}

/**
 * Picks a file and has the server read it. `upload` is `{id, file, preview}` once that succeeded,
 * and a later failure leaves it as it is.
 */
export function useImportFile() {
  const { filePicker, sessionManager } = useServices();
  const [upload, setUpload] = useState(null);
  const [isReading, setIsReading] = useState(false);
  const [error, setError] = useState(null);

  const runExclusively = useSingleFlight(async (task) => {
    setError(null);
    try {
      await task();
    } catch (taskError) {
      setError(taskError);
    } finally {
      setIsReading(false);
    }
  });

  async function readFile({ id, file }, corrections) {
    setIsReading(true);
    const preview = await previewImport(sessionManager.sendRequest, file, corrections);
    setUpload({ id, file, preview });
  }

  function chooseFile() {
    return runExclusively(async () => {
      const file = await filePicker.pickFile();
      if (!file) return;
      assertFileSize(file);
      await readFile({ id: createId(), file }, {});
    });
  }

  /** Reads the file again with a changed `mapping`, `dateOrder` or `sheetName`. */
  function correctPreview(changes) {
    const { mapping, dateOrder, sheetName } = upload.preview;
    return runExclusively(() => readFile(upload, { mapping, dateOrder, sheetName, ...changes }));
  }

  return { upload, isReading, error, chooseFile, correctPreview };
}
