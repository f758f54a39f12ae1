import { screen } from '@testing-library/react-native';

/** Returns the visible texts that match `pattern`, in render order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(({ children }) => children.join(''));
}

/** Returns the visible titles such as "Unit 204", in render order. */
export function listUnitTitles() {
  return listTexts(/^Unit \w+$/);
}
