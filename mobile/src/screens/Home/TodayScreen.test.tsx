import { fireEvent, screen } from '@testing-library/react-native';
import { TestDevice } from '../../../test/device';
import { renderApp } from '../../../test/renderApp';

test('an energy chip hides longer tasks, and tapping it again brings them back', async () => {
  const device = await TestDevice.open();
  const room = await device.addRoom();
  await device.addTask(room, { name: 'Quick one', minutes: 5 });
  await device.addTask(room, { name: 'Long one', minutes: 30 });
  await renderApp(device);

  fireEvent.press(await screen.findByRole('button', { name: /^5 min$/ }));
  expect(screen.getByText('Quick one')).toBeOnTheScreen();
  expect(screen.queryByText('Long one')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: /^5 min$/, selected: true }));
  expect(screen.getByText('Long one')).toBeOnTheScreen();
});
