import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  areRowListsEqual,
  selectSourcePhotos,
  selectSourceResult,
} from '../../store/slices/punchSelectors';

/** @returns {{description: string, photos: object[]}|null} The failed inspection result behind a rework item. */
export function useReworkSource(item) {
  const { t } = useTranslation();
  const note = useSelector((state) => selectSourceResult(state, item)?.note);
  const photos = useSelector((state) => selectSourcePhotos(state, item), areRowListsEqual);
  if (!item.sourceResultId) return null;
  return { description: t(note ? 'punch:reworkWithNote' : 'punch:rework', { note }), photos };
}
