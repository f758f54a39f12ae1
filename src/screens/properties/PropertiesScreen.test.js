import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';

describe('PropertiesScreen', () => {
  it('lists each property with its unit count', async () => {
    const { server, manager } = createTeam();

    await renderApp({ server, member: manager, route: ['Properties'] });

    expect(screen.getByRole('button', { name: 'Cedar Court, 120 units' })).toBeOnTheScreen();
  });

  it('offers no add button to a service manager', async () => {
    const { server, serviceManager } = createTeam();

    await renderApp({ server, member: serviceManager, route: ['Properties'] });

    expect(screen.queryByRole('button', { name: 'Add a property' })).toBeNull();
  });
});
