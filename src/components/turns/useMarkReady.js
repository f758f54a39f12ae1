import { findLatestInspection, listReadyBlockers } from '@keyturn/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { buildReadyActions } from '../../services/turns/phaseSteps';
import { BlockersSheet } from './BlockersSheet';
import { NoInspectionSheet } from './NoInspectionSheet';
import { ReadySuccessSheet } from './ReadySuccessSheet';

function ReadySheet({ name, turnState, onConfirm, onClose }) {
  const { turn } = turnState;
  if (name === 'blockers') return <BlockersSheet turnState={turnState} onClose={onClose} />;
  if (name === 'success') return <ReadySuccessSheet turn={turn} onClose={onClose} />;
  return <NoInspectionSheet turn={turn} onConfirm={() => onConfirm(turnState)} onClose={onClose} />;
}

/**
 * `markReady(turnState)` takes an active turn from any phase to `ready` in one batch of actions. It
 * lists the blockers instead if there are any, and asks first if there is no final inspection.
 * @returns {{markReady: (turnState: object) => void, readySheet: React.ReactNode}} Render
 *   `readySheet` in a component that stays mounted when the turn closes.
 */
export function useMarkReady() {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();
  const [sheet, setSheet] = useState(null);

  const saveReadyPhase = useSingleFlight(async (turnState) => {
    try {
      await sync.submitActions(buildReadyActions(turnState.turn));
      notificationAsync(NotificationFeedbackType.Success);
      setSheet({ name: 'success', turnState });
    } catch (error) {
      setSheet(null);
      showToast(translateError(t, error));
    }
  });

  function markReady(turnState) {
    if (listReadyBlockers(turnState).length > 0) setSheet({ name: 'blockers', turnState });
    else if (findLatestInspection(turnState, 'final')) saveReadyPhase(turnState);
    else setSheet({ name: 'noInspection', turnState });
  }

  const readySheet = sheet && (
    <ReadySheet {...sheet} onConfirm={saveReadyPhase} onClose={() => setSheet(null)} />
  );
  return { markReady, readySheet };
}
