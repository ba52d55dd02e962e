import { DEFAULT_PREFERENCES, savePreferences } from '../context/preferences';
import type { Board } from '../storage/board';
import { retireMember } from '../sync/retireMember';

/** Purchases belong to the store, so they outlive this. */
export async function resetAllData(board: Board): Promise<void> {
  await retireMember(board);
  await board.erase();
  await savePreferences(DEFAULT_PREFERENCES);
}
