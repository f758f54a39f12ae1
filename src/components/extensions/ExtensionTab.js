import { findOpenRequest, isRequestSuperseded, isTurnClosed } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { EmptyState, ListRow, Notice, RowGroup, ScreenBody, ScrollContent } from '../common';
import { MoveInWarning } from './MoveInWarning';
import { OpenRequestCard } from './OpenRequestCard';
import { RequestHistory } from './RequestHistory';
import { useExtensionActions } from './useExtensionActions';

function OpenRequest({ turn, request, canDecide }) {
  const { t } = useTranslation();
  return (
    <>
      <OpenRequestCard turn={turn} request={request} />
      {isRequestSuperseded(turn, request) ? (
        <Notice tone="warning" message={t('extensions:superseded')} />
      ) : (
        <MoveInWarning turn={turn} proposedDate={request.proposedDate} />
      )}
      {!canDecide && <Notice tone="info" message={t(`extensions:waiting.${request.status}`)} />}
    </>
  );
}

function CurrentReadyDate({ turn }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const hasMoved = turn.readyDate !== turn.originalReadyDate;
  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        tone="info"
        title={t('extensions:readyDate', { date: formatWeekdayDate(turn.readyDate) })}
        subtitle={
          hasMoved
            ? t('extensions:originalDate', { date: formatWeekdayDate(turn.originalReadyDate) })
            : t('extensions:unchangedDate')
        }
      />
    </RowGroup>
  );
}

function NoRequests({ turn, canRequest }) {
  const { t } = useTranslation();
  const message = t(canRequest ? 'extensions:empty.techMessage' : 'extensions:empty.message');
  return (
    <EmptyState
      icon="calendar"
      title={t('extensions:empty.title')}
      message={!isTurnClosed(turn) && message}
    />
  );
}

export function ExtensionTab({ turnState }) {
  const { turn, extensionRequests } = turnState;
  const openRequest = findOpenRequest(turnState);
  const closedRequests = extensionRequests.filter((request) => request !== openRequest);
  const { commands, buttons, sheet } = useExtensionActions(turn, openRequest);

  return (
    <ScreenBody actions={buttons.length > 0 && buttons}>
      <ScrollContent isRefreshable>
        {extensionRequests.length === 0 && (
          <NoRequests turn={turn} canRequest={commands.includes('request')} />
        )}
        {openRequest && (
          <OpenRequest turn={turn} request={openRequest} canDecide={commands.includes('reject')} />
        )}
        {!openRequest && closedRequests.length > 0 && <CurrentReadyDate turn={turn} />}
        <RequestHistory requests={closedRequests} />
      </ScrollContent>
      {sheet}
    </ScreenBody>
  );
}
