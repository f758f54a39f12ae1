import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of the field whose accessible name is `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
