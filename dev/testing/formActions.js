import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with this accessible name and presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** @param {Record<string, string>} textsByLabel */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}
