import { REASON_CODES } from '@keyturn/domain';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits for the control with this `role` and accessible `name`, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);
export const pressCheckbox = (name) => pressControl('checkbox', name);
export const selectOption = (name) => pressControl('radio', name);
export const selectTab = (name) => pressControl('tab', name);

/** Replaces the text of the field whose accessible name is `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** @param {Record<string, string>} textsByLabel */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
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
  await pressCheckbox(/Check under sink/);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Mark done');
  await screen.findByRole('checkbox', { name: /Check under sink/, checked: true });
}
