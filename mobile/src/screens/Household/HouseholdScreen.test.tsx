import { fireEvent, screen } from '@testing-library/react-native';
import { TestDevice } from '../../../test/device';
import { renderApp } from '../../../test/renderApp';

test('a phone build without a server address says that sharing is not set up', async () => {
  await renderApp(await TestDevice.open());
  fireEvent.press(await screen.findByRole('tab', { name: 'Household' }));
  expect(await screen.findByText(/Sharing is not set up/)).toBeOnTheScreen();
  for (const name of ['Create', 'Join']) expect(screen.getByRole('button', { name })).toBeDisabled();
}, 180_000);
