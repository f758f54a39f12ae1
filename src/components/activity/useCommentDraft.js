import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { loadCommentDraft, saveCommentDraft } from '../../services/turns/commentDraftStorage';
import { selectMember } from '../../store/slices/workspaceSelectors';

/** Restores the `text` field of `form` from the stored draft of the turn, and stores each change. */
export function useCommentDraft({ getValues, setValue, subscribe }, turnId) {
  const memberId = useSelector((state) => selectMember(state).id);

  useEffect(() => {
    loadCommentDraft(memberId, turnId).then((text) => {
      if (text && getValues('text') === '') setValue('text', text);
    });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => saveCommentDraft(memberId, turnId, values.text),
    });
  }, [memberId, turnId, getValues, setValue, subscribe]);
}
