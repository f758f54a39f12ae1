import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../../dev/testing/userActions';
import { Button } from '../common';
import { TabActions } from './TabActions';

async function renderTabActions({ width, fontScale = 1, ...props }) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
  render(
    <TabActions
      addLabel="Item"
      addAccessibilityLabel="Add punch item"
      primaryAction={<Button label="Start inspection" />}
      {...props}
    />,
  );
  await screen.findByRole('button', { name: 'Add punch item' });
}

it('shows the add label at 390 pt', async () => {
  await renderTabActions({ width: 390 });

  expect(screen.getByText('Item')).toBeOnTheScreen();
});

it('hides the add label at 320 pt', async () => {
  await renderTabActions({ width: 320 });

  expect(screen.queryByText('Item')).toBeNull();
});

it('hides the add label at 390 pt with 200% text', async () => {
  await renderTabActions({ width: 390, fontScale: 2 });

  expect(screen.queryByText('Item')).toBeNull();
});

it('shows the add label at 320 pt without a primary action', async () => {
  await renderTabActions({ width: 320, primaryAction: null });

  expect(screen.getByText('Item')).toBeOnTheScreen();
});

it('calls onAdd while the add label is hidden', async () => {
  const onAdd = jest.fn();
  await renderTabActions({ width: 320, onAdd });

  await pressButton('Add punch item');

  expect(onAdd).toHaveBeenCalledTimes(1);
});
