import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useRunAction } from '../../hooks/useRunAction';
import { createNoteSaver } from './createNoteSaver';

/**
 * Returns the operations on a draft. The object keeps its identity, so that rows stay memoized.
 * Unsaved notes are flushed when the app leaves the foreground and when the screen closes.
 */
export function useChecklistEditor({ id: inspectionId, turnId }) {
  const runAction = useRunAction();

  const editor = useMemo(() => {
    const updateResult = (resultId, fields) =>
      runAction('updateInspectionResult', { turnId, resultId, fields });
    const noteSaver = createNoteSaver((resultId, note) => updateResult(resultId, { note }));
    return {
      ...noteSaver,
      setResult: (resultId, result) => updateResult(resultId, { result }),
      passResults: (resultIds) =>
        runAction('passInspectionResults', { turnId, inspectionId, resultIds }),
      async finishInspection() {
        if (await noteSaver.flushNotes())
          await runAction('finishInspection', { turnId, inspectionId });
      },
    };
  }, [runAction, turnId, inspectionId]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', editor.flushNotes);
    return () => {
      subscription.remove();
      editor.flushNotes();
    };
  }, [editor]);

  return editor;
}
