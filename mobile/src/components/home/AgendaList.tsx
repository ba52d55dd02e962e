import type { RoomGroup } from '@hcs/core/planner/agenda';
import type { PlannedRoom, PlannedTask } from '@hcs/core/planner/overview';
import { memo, useDeferredValue, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { SCREENFUL, ScreenList } from '../layout/ScreenList';
import { RoomRow } from '../planner/RoomRow';
import { TaskRow } from '../planner/TaskRow';
import { CardSlice } from '../ui/CardSlice';
import { Box } from '../ui/hosts';

interface Props {
  groups: readonly RoomGroup[];
  header: ReactNode;
  footer: ReactNode;
}

interface Line {
  /** Its place among its kind, and not its id, because rewording a row costs far less than making one. */
  key: string;
  planned: PlannedRoom | PlannedTask;
  last: boolean;
}

/** One flat list, so that a room with hundreds of due tasks is as virtual as the rest. */
function linesOf(groups: readonly RoomGroup[], most = Infinity): Line[] {
  const lines: Line[] = [];
  for (const [before, { room, tasks }] of groups.entries()) {
    if (lines.length >= most) break;
    lines.push({ key: `room ${before}`, planned: room, last: tasks.length === 0 });
    for (const planned of tasks)
      lines.push({ key: `task ${lines.length - before}`, planned, last: planned === tasks.at(-1) });
  }
  return lines;
}

const AgendaLine = memo(function AgendaLine({ planned, last }: Omit<Line, 'key'>): ReactElement {
  return (
    <CardSlice first={!('task' in planned)} last={last}>
      {'task' in planned ? <TaskRow planned={planned} /> : <RoomRow planned={planned} />}
    </CardSlice>
  );
});

const renderLine = ({ item: { key, ...line } }: { item: Line }): ReactElement => <AgendaLine {...line} />;
// The list keeps its measurements by key, and a browser reports nothing for a row that only moved to another index.
const keyOfPlace = (_: Line, index: number): string => String(index);
const NO_LINES: Line[] = [];

/** Tasks under their rooms. A new filter rewrites the first screenful at once, and what lies below it after the frame. */
export function AgendaList({ groups, header, footer }: Props): ReactElement {
  const top = linesOf(groups, SCREENFUL + 1);
  const settled = useDeferredValue(groups);
  const below = useMemo(() => linesOf(settled).slice(SCREENFUL), [settled]);

  return (
    <ScreenList
      data={top.length > SCREENFUL ? below : NO_LINES}
      keyExtractor={keyOfPlace}
      renderItem={renderLine}
      initialNumToRender={1}
      ListHeaderComponentStyle={null}
      header={
        <>
          <Box style={styles.header}>{header}</Box>
          {top.slice(0, SCREENFUL).map(({ key, ...line }) => (
            <AgendaLine key={key} {...line} />
          ))}
        </>
      }
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, marginBottom: space.sm } });
