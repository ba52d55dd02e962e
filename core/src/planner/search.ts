import type { RoomGroup } from './agenda';
import type { PlannedRoom } from './overview';

/** Letters of our languages that Unicode does not split into a base letter and an accent, and the phone's apostrophe. */
const PLAIN_SPELLINGS: Record<string, string> = { ı: 'i', ß: 'ss', œ: 'oe', æ: 'ae', '’': "'" };

/** Lower case without accents or extra spaces, so that "detar" finds "Détartrer" and "ISIK" finds "Işık". */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıßœæ’]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

const foldedNames = new WeakMap<object, string>();

function foldedName(record: { name: string }): string {
  let folded = foldedNames.get(record);
  if (folded === undefined) {
    folded = foldForSearch(record.name);
    foldedNames.set(record, folded);
  }
  return folded;
}

/** Folds every name now, so that the first keystroke need not. */
export function prepareSearch(rooms: readonly PlannedRoom[]): void {
  for (const { tasks } of rooms) for (const { task } of tasks) foldedName(task);
}

/** Finds tasks, due or not, when every word is in their name or their room's. A room that matches brings all its tasks. */
export function searchBoard(rooms: readonly PlannedRoom[], query: string): RoomGroup[] {
  const words = foldForSearch(query).split(' ');
  return rooms.flatMap((room) => {
    const rest = words.filter((word) => !foldedName(room.room).includes(word));
    const tasks = rest.reduce(
      (found, word) => found.filter(({ task }) => foldedName(task).includes(word)),
      room.tasks,
    );
    return tasks.length > 0 || rest.length === 0 ? [{ room, tasks }] : [];
  });
}
