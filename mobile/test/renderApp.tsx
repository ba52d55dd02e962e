import { render } from '@testing-library/react-native';
import { finishOnboarding } from '../src/actions/onboarding';
import { BoardContext } from '../src/context/BoardContext';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { preloadScreens } from '../src/navigation/screens';
import type { TestDevice } from './device';

/** The real navigator and screens, opened on Home, over a test device's board. */
export async function renderApp(device: TestDevice) {
  await finishOnboarding(device.board);
  await preloadScreens(async () => {});
  return render(
    <BoardContext value={device.board}>
      <RootNavigator />
    </BoardContext>,
  );
}
