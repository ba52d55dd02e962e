import type { RoomGroup } from '@hcs/core/planner/agenda';
import type { PlannedRoom } from '@hcs/core/planner/overview';
import { useState } from 'react';
import { SCREENFUL } from '../layout/ScreenList';
import { linesOf } from './lines';
import type { Line } from './lines';

interface KeyedLine extends Line {
  key: string;
}

const sameKind = (a: Line, b: Line): boolean => 'task' in a.planned === 'task' in b.planned;
const sameSubject = (a: Line, b: Line): boolean => a.id === b.id;

/**
 * The first screenful. A new filter hands each row to another line, because rewording a row costs far less than making
 * one. When the rooms themselves change, as they can under a finger or the focus, each row stays with its subject.
 */
export function useTopLines(rooms: readonly PlannedRoom[], groups: readonly RoomGroup[]): KeyedLine[] {
  function after(before: readonly KeyedLine[], fits: typeof sameKind, round: number): KeyedLine[] {
    const spare = [...before];
    return linesOf(groups, SCREENFUL).map((line) => {
      const index = spare.findIndex((old) => fits(old, line));
      const [heir] = index < 0 ? [] : spare.splice(index, 1);
      return { ...line, key: heir?.key ?? `${round} ${line.id}` };
    });
  }

  const [top, setTop] = useState(() => ({ rooms, groups, round: 0, lines: after([], sameKind, 0) }));
  if (top.groups !== groups) {
    const round = top.round + 1;
    const lines = after(top.lines, top.rooms === rooms ? sameKind : sameSubject, round);
    setTop({ rooms, groups, round, lines });
  }
  return top.lines;
}
