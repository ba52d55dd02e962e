import { agendaOf } from '@hcs/core/planner/agenda';
import type { EnergyChip, RoomGroup } from '@hcs/core/planner/agenda';
import type { PlannedRoom, PlannedTask } from '@hcs/core/planner/overview';
import { searchBoard } from '@hcs/core/planner/search';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { EnergyChips } from '../../components/home/EnergyChips';
import { HomeEmpty } from '../../components/home/HomeEmpty';
import { HomeHeading } from '../../components/home/HomeHeading';
import { SearchField } from '../../components/home/SearchField';
import { Screen } from '../../components/layout/Screen';
import { SCREENFUL, ScreenList } from '../../components/layout/ScreenList';
import { RoomRow } from '../../components/planner/RoomRow';
import { TaskRow } from '../../components/planner/TaskRow';
import { PlanNoticeCard } from '../../components/plus/PlanNoticeCard';
import { VacationBanner } from '../../components/plus/VacationBanner';
import { ResumeCard } from '../../components/session/ResumeCard';
import { StartBar } from '../../components/session/StartBar';
import { CardSlice } from '../../components/ui/CardSlice';
import { Text } from '../../components/ui/Text';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';

interface Line {
  planned: PlannedRoom | PlannedTask;
  last: boolean;
}

/** One flat list, so that a room with hundreds of due tasks is as virtual as the rest. */
function linesOf(groups: readonly RoomGroup[]): Line[] {
  return groups.flatMap(({ room, tasks }) =>
    [room, ...tasks].map((planned, index) => ({ planned, last: index === tasks.length })),
  );
}

const keyOfLine = ({ planned }: Line): string => ('task' in planned ? planned.task.id : planned.room.id);

const renderLine = ({ item: { planned, last } }: { item: Line }): ReactElement => (
  <CardSlice first={!('task' in planned)} last={last}>
    {'task' in planned ? <TaskRow planned={planned} /> : <RoomRow planned={planned} />}
  </CardSlice>
);

// Made once, so that typing and filtering do not redraw them.
const NOTICES = (
  <>
    <VacationBanner />
    <PlanNoticeCard />
    <ResumeCard />
  </>
);

export function TodayScreen(): ReactElement {
  const t = useT();
  // Home stays mounted under a session, whose Done must not wait for it to redraw.
  const rooms = useDeferredValue(useBoardState((state) => state.overview.rooms));
  const [query, setQuery] = useState('');
  const [chip, setChip] = useState<EnergyChip | null>(null);
  const searching = query.trim() !== '';

  const agenda = useMemo(() => agendaOf(rooms, chip), [rooms, chip]);
  const lines = useMemo(
    () => linesOf(searching ? searchBoard(rooms, query) : agenda.groups),
    [searching, rooms, query, agenda],
  );
  // A new filter draws the first screenful at once, and what lies below it after the frame.
  const filter = `${chip} ${query}`;
  const shown = useDeferredValue(filter) === filter ? lines : lines.slice(0, SCREENFUL);
  const { startable, hiddenCount } = agenda;

  return (
    <Screen
      scrolls={false}
      footer={!searching && startable.length > 0 && <StartBar tasks={startable} minutes={chip} />}
    >
      <ScreenList
        data={shown}
        keyExtractor={keyOfLine}
        renderItem={renderLine}
        ListHeaderComponent={
          <>
            <HomeHeading />
            <SearchField query={query} onChange={setQuery} />
            {!searching && <EnergyChips chosen={chip} onChange={setChip} />}
            {!searching && NOTICES}
          </>
        }
        ListEmptyComponent={
          <HomeEmpty
            searching={searching}
            chip={chip}
            hiddenCount={hiddenCount}
            onShowAll={() => setChip(null)}
          />
        }
        ListFooterComponent={
          !searching && lines.length > 0 && hiddenCount > 0 ? (
            <Text variant="small" tone="second" centred>
              {t('home.hidden', { count: hiddenCount })}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}
