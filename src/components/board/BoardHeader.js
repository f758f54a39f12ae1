import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePermission } from '../../hooks/usePermission';
import { selectProperties, selectWorkspace } from '../../store/slices/workspaceSelectors';
import { IconButton, ScreenHeader } from '../common';
import { InboxButton } from '../inbox/InboxButton';
import { PropertyFilterSheet } from '../properties/PropertyFilterSheet';
import { BoardMenuSheet } from './BoardMenuSheet';

/**
 * @param {object} props
 * @param {object} [props.property] The property that the Board is filtered by.
 * @param {object[]} props.entries The entries that the Board shows.
 * @param {boolean} props.hasTurns Whether any turn exists, active or closed.
 */
export function BoardHeader({ property, entries, hasTurns, onSelectProperty, onSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useSelector(selectWorkspace);
  const hasProperties = useSelector(selectProperties).length > 0;
  const canViewReports = usePermission('viewReports');
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const title = t('common:tabs.Board');
  const scopeName = property?.name ?? t('common:allProperties');
  if (!hasProperties && !hasTurns)
    return <ScreenHeader isRoot title={title} subtitle={workspace?.name} />;

  return (
    <ScreenHeader
      isRoot
      title={title}
      subtitle={scopeName}
      onSubtitlePress={() => setSheetName('property')}
    >
      <IconButton icon="search-outline" label={t('board:search.open')} onPress={onSearch} />
      <InboxButton />
      {canViewReports ? (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:moreOptions')}
          onPress={() => setSheetName('menu')}
        />
      ) : (
        <IconButton
          icon="calendar-outline"
          label={t('board:menu.routes.Schedule')}
          onPress={() => navigation.navigate('Schedule')}
        />
      )}
      {sheetName === 'property' && (
        <PropertyFilterSheet
          selectedPropertyId={property?.id ?? null}
          onSelect={onSelectProperty}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'menu' && (
        <BoardMenuSheet entries={entries} scopeName={scopeName} onClose={closeSheet} />
      )}
    </ScreenHeader>
  );
}
