import { lines } from '@hcs/core/session/lines/en';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, AppState } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { kitchenWith } from '../../../test/sessions';
import { usePreferences } from '../../context/preferences';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.setTimeout(60_000);

const PATIENTLY = { timeout: 15_000 };
const press = (name: RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const settled = () => waitFor(() => expect(screen.queryAllByTestId('settling').length).toBe(0), PATIENTLY);
const saved = () => screen.findByTestId('session-saved', {}, PATIENTLY);

async function openFocusMode() {
  jest.clearAllMocks();
  usePreferences.setState({ focusMode: true });
  const kitchen = await kitchenWith([{ name: 'Sink' }, { name: 'Hob' }]);
  await renderApp(kitchen.device);
  fireEvent.press(await screen.findByRole('button', { name: /Start/ }, PATIENTLY));
  fireEvent.press(await screen.findByRole('button', { name: /Got it/, disabled: false }, PATIENTLY));
  await saved();
  await settled();
  return kitchen;
}

test('a tick is felt once and announced once, with the count, on a display that stays awake', async () => {
  await openFocusMode();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Clear it' }));
  await saved();

  expect(screen.getByRole('checkbox', { name: 'Clear it' })).toBeChecked();
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    [`${lines.firstStep[0]} 1 of 2 steps`, { queue: true }],
  ]);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a second press of Done, as from a screen reader, does not complete the next task', async () => {
  const { completions } = await openFocusMode();
  press(/^Done$/);
  press(/^Done$/);
  await saved();
  await settled();
  expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  expect(await completions()).toHaveLength(1);
});

test('locking the phone saves the time spent so far', async () => {
  const { device } = await openFocusMode();
  device.now = new Date(device.now.getTime() + 90_000);
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, heard]) => heard('background')));
  await saved();
  expect(device.board.state.docs.session.running?.activeMs).toBe(90_000);
});

test('a failed save is shown, keeps the tick, and can be tried again', async () => {
  const { device, ids } = await openFocusMode();
  device.killAfter(0);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wipe it' }));
  await screen.findByText(/isn’t saved yet/, {}, PATIENTLY);
  expect(screen.getByRole('checkbox', { name: 'Wipe it' })).toBeChecked();

  device.killAfter(Infinity);
  press(/Try again/);
  await saved();
  expect(screen.queryByText(/isn’t saved yet/)).toBeNull();
  expect(device.board.state.docs.session.running?.ticks[ids[0]]?.ticked).toHaveLength(1);
});
