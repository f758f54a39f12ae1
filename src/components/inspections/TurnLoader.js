import { useSelector } from 'react-redux';
import { useFullTurnState } from '../../hooks/useFullTurnState';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { MissingRecordScreen, Screen } from '../common';
import { TurnLoadState } from '../turns/TurnLoadState';
import { TurnScreenHeader } from './TurnScreenHeader';

/**
 * Renders `children(turnState)` once all rows of the turn are on the phone, and until then a screen named `title`.
 * @param {{turnId: string, title: string, children: (turnState: object) => React.ReactElement}} props
 */
export function TurnLoader({ turnId, title, children }) {
  const { turnState, isLoading, hasFailed, retryLoad } = useFullTurnState(turnId);
  const property = useSelector(selectPropertiesById)[turnState?.turn.propertyId];
  if (!turnState || !property) return <MissingRecordScreen title={title} />;
  if (!isLoading && !hasFailed) return children(turnState);
  return (
    <Screen header={<TurnScreenHeader title={title} turn={turnState.turn} />}>
      <TurnLoadState hasFailed={hasFailed} onRetry={retryLoad} />
    </Screen>
  );
}
