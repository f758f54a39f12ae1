import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { REASON_CODES } from '@keyturn/domain';
import { Platform } from 'react-native';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

// Steps that the tests of the punch list, photos, activity and pending changes have in common.

/** Renders the app as `member` on a tab of Turn Detail. */
export function renderTurn({ server }, member, turn, tab = 'punch') {
  return renderApp({ server, member, route: ['TurnDetail', { turnId: turn.id, tab }] });
}

export async function pressPunchItem(name) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Selects a reason in the Evidence sheet through the event of the platform's native picker. */
export async function selectReason(reasonCode) {
  const index = REASON_CODES.indexOf(reasonCode) + 1;
  if (Platform.OS === 'android') {
    fireEvent(await screen.findByLabelText('Preset reason'), 'select', {
      nativeEvent: { position: index },
    });
    return;
  }
  await pressButton(/^Preset reason/);
  // The sheet around the wheel has the same label.
  const [, wheel] = await screen.findAllByLabelText('Preset reason');
  fireEvent(wheel, 'change', {
    nativeEvent: { newValue: reasonCode, newIndex: index },
  });
  await pressButton('Done');
}

/** Completes the photo-required item of a default turn with a camera photo. */
export async function completeWithPhoto() {
  await pressPunchItem(/Check under sink/);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Mark done');
  await screen.findByRole('checkbox', { name: /Check under sink/, checked: true });
}

/** Ends a running Undo timeout, as leaving the app does, and syncs. `app` is the result of `renderApp`. */
export async function sendChanges({ services, syncNow }) {
  const sync = services.sessionManager.getSync();
  await act(async () => sync.setForeground(false));
  await act(async () => sync.setForeground(true));
  await syncNow();
}
