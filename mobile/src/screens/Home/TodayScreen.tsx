import { agendaOf } from '@hcs/core/planner/agenda';
import type { EnergyChip } from '@hcs/core/planner/agenda';
import { searchBoard } from '@hcs/core/planner/search';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { AgendaList } from '../../components/home/AgendaList';
import { EnergyChips } from '../../components/home/EnergyChips';
import { HomeEmpty } from '../../components/home/HomeEmpty';
import { HomeHeading } from '../../components/home/HomeHeading';
import { SearchField } from '../../components/home/SearchField';
import { Screen } from '../../components/layout/Screen';
import { PlanNoticeCard } from '../../components/plus/PlanNoticeCard';
import { VacationBanner } from '../../components/plus/VacationBanner';
import { ResumeCard } from '../../components/session/ResumeCard';
import { StartBar } from '../../components/session/StartBar';
import { Text } from '../../components/ui/Text';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';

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
  const groups = useMemo(
    () => (searching ? searchBoard(rooms, query) : agenda.groups),
    [searching, rooms, query, agenda],
  );
  const { startable, hiddenCount } = agenda;

  return (
    <Screen
      scrolls={false}
      footer={!searching && startable.length > 0 && <StartBar tasks={startable} minutes={chip} />}
    >
      <AgendaList
        rooms={rooms}
        groups={groups}
        header={
          <>
            <HomeHeading />
            <SearchField query={query} onChange={setQuery} />
            {!searching && <EnergyChips chosen={chip} onChange={setChip} />}
            {!searching && NOTICES}
            {groups.length === 0 && (
              <HomeEmpty
                searching={searching}
                chip={chip}
                hiddenCount={hiddenCount}
                onShowAll={() => setChip(null)}
              />
            )}
          </>
        }
        footer={
          !searching &&
          groups.length > 0 &&
          hiddenCount > 0 && (
            <Text variant="small" tone="second" centred>
              {t('home.hidden', { count: hiddenCount })}
            </Text>
          )
        }
      />
    </Screen>
  );
}
