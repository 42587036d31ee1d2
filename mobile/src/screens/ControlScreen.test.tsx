import { screen } from '@testing-library/react-native';
import { boilerPath, givenHousehold, renderApp } from '../testing/renderApp';

test('shows the reported state', async () => {
  givenHousehold();
  await renderApp(boilerPath('control'));
  expect(screen.getByRole('switch', { name: 'Boiler' })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Manual/ })).toBeChecked();
  expect(screen.getByText('70°')).toBeOnTheScreen();
});
