import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { create } from 'zustand';
import type { TroubleKind } from './components/app/Trouble';
import { loadPreferences } from './context/preferences';
import { prepareShell } from './platform/shell';
import { Board } from './storage/board';
import { openExpoDriver } from './storage/expoDriver';
import { OpenFailure } from './storage/failures';

interface Launch {
  board?: Board;
  trouble?: TroubleKind;
}

export const useLaunch = create<Launch>(() => ({}));

async function openBoard(): Promise<Board> {
  const sql = await openExpoDriver(() => useLaunch.setState({ trouble: 'otherTab' }));
  // Hermes has no crypto of its own for uuid to use.
  const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
  return Board.open({ sql, now: () => new Date(), newId });
}

/** Starts before React does. A database that will not open is reported and left as it is. */
export async function launch(): Promise<void> {
  // The app is still usable in English and the system's font.
  const surroundings = Promise.allSettled([loadPreferences(), prepareShell()]);
  try {
    const board = await openBoard();
    await surroundings;
    useLaunch.setState({ board }, true);
  } catch (error) {
    console.error(error);
    await surroundings;
    useLaunch.setState({ trouble: error instanceof OpenFailure ? error.reason : 'cannotOpen' });
  }
}
