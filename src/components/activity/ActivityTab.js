import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useWritePermission } from '../../hooks/usePermission';
import { EmptyState, List, ScreenBody, SectionHeader } from '../common';
import { ActivityRow } from './ActivityRow';
import { buildFeedRows } from './buildFeedRows';
import { CommentBox } from './CommentBox';

/** A turn's activity by day, newest first, above the comment box. */
export function ActivityTab({ turnState }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const navigation = useNavigation();
  const canComment = useWritePermission('addComment');
  const listRef = useRef(null);
  const rows = useMemo(() => buildFeedRows(turnState), [turnState]);
  const turnId = turnState.turn.id;

  function renderItem({ item: row }) {
    if (row.type === 'day') return <SectionHeader title={formatRelativeDay(row.date)} />;
    const { inspectionId } = row.entry.payload;
    const openReport = () => navigation.navigate('Report', { turnId, inspectionId });
    return (
      <ActivityRow
        entry={row.entry}
        photos={row.photos}
        isLast={row.isLast}
        onOpenReport={row.hasReport ? openReport : undefined}
      />
    );
  }

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ScreenBody actions={canComment && <CommentBox turnId={turnId} onSent={scrollToNewest} />}>
      <List
        ref={listRef}
        startsWithSectionHeader
        data={rows}
        getItemType={(row) => row.type}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="time"
            title={t('activity:empty.title')}
            message={t('activity:empty.message')}
          />
        }
      />
    </ScreenBody>
  );
}
