import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWritePermission } from '../../hooks/usePermission';
import { MenuSheet } from '../common';
import { useTurnExport } from '../exporting/useTurnExport';

/** @param {{entries: object[], scopeName: string}} props The turns to export or print, and the name of their property filter. */
export function BoardMenuSheet({ entries, scopeName, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canImport = useWritePermission('editTurn');
  const { exportSpreadsheet, printMakeReadySheet } = useTurnExport();

  function createRouteItem(routeName, icon) {
    return {
      icon,
      label: t(`board:menu.routes.${routeName}`),
      onPress: () => navigation.navigate(routeName),
    };
  }

  function createExportItem(label, icon, exportTurns) {
    const turnStates = entries.map(({ turnState }) => turnState);
    return {
      icon,
      label,
      description: t('board:menu.shownTurns', { count: entries.length }),
      onPress: () => exportTurns(turnStates, scopeName),
    };
  }

  const hasEntries = entries.length > 0;
  const items = [
    createRouteItem('Schedule', 'calendar-outline'),
    createRouteItem('Insights', 'stats-chart-outline'),
    createRouteItem('History', 'archive-outline'),
    canImport && createRouteItem('Import', 'download-outline'),
    hasEntries && createExportItem(t('board:menu.export'), 'share-outline', exportSpreadsheet),
    hasEntries && createExportItem(t('board:menu.print'), 'print-outline', printMakeReadySheet),
  ];
  return (
    <MenuSheet overline={scopeName} title={t('board:menu.title')} items={items} onClose={onClose} />
  );
}
