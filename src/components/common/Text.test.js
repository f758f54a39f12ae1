import { render, screen } from '@testing-library/react-native';
import { PinnedFontScale, Text } from './Text';

it('scales text up to 200%', () => {
  render(<Text>Unit 204</Text>);

  expect(screen.getByText('Unit 204')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('scales pinned text up to 140%', () => {
  render(<Text>Unit 204</Text>, { wrapper: PinnedFontScale });

  expect(screen.getByText('Unit 204')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
