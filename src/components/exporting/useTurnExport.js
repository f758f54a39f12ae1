import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { buildSpreadsheet } from '../../services/exporting/buildSpreadsheet';
import { renderMakeReadySheet } from '../../services/exporting/renderMakeReadySheet';
import {
  selectMembersById,
  selectPropertiesById,
  selectTodayByPropertyId,
  selectVendorsById,
} from '../../store/slices/workspaceSelectors';

/**
 * Returns `exportSpreadsheet(turnStates, title)` and `printMakeReadySheet(turnStates, title)`. Both
 * keep the order of `turnStates` and show a failure as a toast.
 */
export function useTurnExport() {
  const { t, i18n } = useTranslation();
  const { store, fileSharing, printer } = useServices();
  const format = useFormat();
  const today = useToday();
  const showToast = useToast();

  function getContext(title) {
    const state = store.getState();
    return {
      t,
      format,
      title,
      today,
      language: i18n.language,
      membersById: selectMembersById(state),
      propertiesById: selectPropertiesById(state),
      vendorsById: selectVendorsById(state),
      todayByPropertyId: selectTodayByPropertyId(state),
    };
  }

  async function exportSpreadsheet(turnStates, title) {
    try {
      await fileSharing.shareFile(await buildSpreadsheet(turnStates, getContext(title)));
    } catch {
      showToast(t('exporting:exportFailed'));
    }
  }

  async function printMakeReadySheet(turnStates, title) {
    try {
      await printer.printHtml(renderMakeReadySheet(turnStates, getContext(title)));
    } catch {
      showToast(t('exporting:printFailed'));
    }
  }

  return { exportSpreadsheet, printMakeReadySheet };
}
