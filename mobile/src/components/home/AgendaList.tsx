import type { RoomGroup } from '@hcs/core/planner/agenda';
import type { PlannedRoom } from '@hcs/core/planner/overview';
import { memo, useDeferredValue, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { SCREENFUL, ScreenList } from '../layout/ScreenList';
import { RoomRow } from '../planner/RoomRow';
import { TaskRow } from '../planner/TaskRow';
import { CardSlice } from '../ui/CardSlice';
import { Box } from '../ui/hosts';
import { linesOf } from './lines';
import type { Line } from './lines';
import { useTopLines } from './useTopLines';

interface Props {
  /** All of them, from which `groups` was filtered. */
  rooms: readonly PlannedRoom[];
  groups: readonly RoomGroup[];
  header: ReactNode;
  footer: ReactNode;
}

const AgendaLine = memo(function AgendaLine({ planned, last }: Line): ReactElement {
  return (
    <CardSlice first={!('task' in planned)} last={last}>
      {'task' in planned ? <TaskRow planned={planned} /> : <RoomRow planned={planned} />}
    </CardSlice>
  );
});

const renderLine = ({ item }: { item: Line }): ReactElement => <AgendaLine {...item} />;
const NO_LINES: Line[] = [];

/** Tasks under their rooms. A new filter rewrites the first screenful at once, and what lies below it after the frame. */
export function AgendaList({ rooms, groups, header, footer }: Props): ReactElement {
  const top = useTopLines(rooms, groups);
  const settled = useDeferredValue(groups);
  const below = useMemo(() => linesOf(settled).slice(SCREENFUL), [settled]);

  return (
    <ScreenList
      data={top.length < SCREENFUL ? NO_LINES : below}
      renderItem={renderLine}
      initialNumToRender={1}
      ListHeaderComponentStyle={null}
      header={
        <>
          <Box style={styles.header}>{header}</Box>
          {top.map(({ key, ...line }) => (
            <AgendaLine key={key} {...line} />
          ))}
        </>
      }
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, marginBottom: space.sm } });
