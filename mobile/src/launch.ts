import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { create } from 'zustand';
import type { TroubleKind } from './components/app/Trouble';
import { loadPreferences } from './context/preferences';
import { prepareShell } from './platform/shell';
import { Board } from './storage/board';
import type { StartingDatabase } from './storage/expoDriver';
import { OpenFailure } from './storage/failures';

interface Launch {
  board?: Board;
  trouble?: TroubleKind;
}

export const useLaunch = create<Launch>(() => ({}));

async function openBoard({ driver, waiting }: StartingDatabase): Promise<Board> {
  void waiting.then(() => useLaunch.setState({ trouble: 'otherTab' }));
  const sql = await driver;
  // Hermes has no crypto of its own for uuid to use.
  const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
  return Board.open({ sql, now: () => new Date(), newId });
}

/** Starts before React does. A database that will not open is reported and left as it is. */
export async function launch(database: StartingDatabase): Promise<void> {
  // The app is still usable in English and the system's font.
  const surroundings = Promise.allSettled([loadPreferences(), prepareShell()]);
  try {
    const board = await openBoard(database);
    await surroundings;
    useLaunch.setState({ board }, true);
  } catch (error) {
    console.error(error);
    await surroundings;
    useLaunch.setState({ trouble: error instanceof OpenFailure ? error.reason : 'cannotOpen' });
  }
}
