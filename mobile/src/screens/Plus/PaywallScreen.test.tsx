import { fireEvent, screen } from '@testing-library/react-native';
import { TestDevice } from '../../../test/device';
import { renderApp } from '../../../test/renderApp';

test('Vacation Mode opens the Paywall, and a purchase carries on to start it', async () => {
  const device = await TestDevice.open();
  await device.addRoom();
  await renderApp(device);

  fireEvent.press(await screen.findByRole('tab', { name: /Settings/ }));
  fireEvent.press(await screen.findByText('Start Vacation Mode'));
  expect(await screen.findByText('Go away without falling behind')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));
  fireEvent.press(screen.getByText('Buy for $39.99'));
  fireEvent.press(await screen.findByText('Start'));

  expect(await screen.findByText('End Vacation Mode')).toBeOnTheScreen();
  expect(device.board.state.docs).toMatchObject({ plan: { plus: true }, vacation: { from: '2026-06-01' } });
}, 180_000);
