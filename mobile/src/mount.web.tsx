import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { launch } from './launch';
import type { StartingDatabase } from './storage/expoDriver';

export function mount(database: StartingDatabase): void {
  void launch(database);
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
}
