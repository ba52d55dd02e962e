import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { launch } from './launch';
import type { StartingDatabase } from './storage/expoDriver';

const FRAME_MS = 16;

export function mount(database: StartingDatabase): void {
  // Off by default on the web, where tabs that are not showing would stay in the keyboard's order.
  enableScreens();
  // Without a deadline a list draws more rows only when the browser is idle, which after a scroll can take two seconds.
  InteractionManager.setDeadline(FRAME_MS);
  void launch(database);
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
}
