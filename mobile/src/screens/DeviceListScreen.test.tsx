import { screen } from '@testing-library/react-native';
import { refusal, server } from '../testing/fakeServer';
import { DEVICE, givenHousehold, renderApp } from '../testing/renderApp';

test('a card whose status cannot be fetched says so, and does not go on loading', async () => {
  givenHousehold();
  server.on(`GET ${DEVICE}/status`, refusal('internal'));
  await renderApp();
  expect(screen.getByRole('button', { name: /Something went wrong/ })).toBeOnTheScreen();
  expect(screen.queryByText('Loading')).toBeNull();
});
