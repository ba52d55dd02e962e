import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { launch } from './launch';
import type { StartingDatabase } from './storage/expoDriver';

export function mount(database: StartingDatabase): void {
  // Off by default on the web, where tabs that are not showing would stay in the keyboard's order.
  enableScreens();
  void launch(database);
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
}
