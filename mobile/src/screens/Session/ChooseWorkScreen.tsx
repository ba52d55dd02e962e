import { agendaOf, minutesAllowedBy } from '@hcs/core/planner/agenda';
import type { PlannedTask } from '@hcs/core/planner/overview';
import { fitInto } from '@hcs/core/session/choosing';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { lineUp } from '../../actions/session/opening';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TopBar } from '../../components/layout/TopBar';
import { ChoiceShortcuts } from '../../components/session/ChoiceShortcuts';
import { StartButton } from '../../components/session/StartButton';
import { whereAndHowLong } from '../../components/session/statusWords';
import { CardSlice } from '../../components/ui/CardSlice';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { useBoardState } from '../../context/BoardContext';
import { usePickedWork } from '../../context/pickedWork';
import { useT } from '../../context/preferences';
import type { ScreenProps } from '../../navigation/routes';

interface Choice {
  ids: ReadonlySet<string>;
  /** The shortcut that made it, until a row is changed by hand. */
  shortcut: string | null;
}

const idsOf = (tasks: readonly PlannedTask[]): string[] => tasks.map(({ task }) => task.id);

export function ChooseWorkScreen({ navigation }: ScreenProps<'ChooseWork'>): ReactElement {
  const t = useT();
  const overview = useBoardState((state) => state.overview);
  const offeredIds = usePickedWork((picked) => picked.offeredIds);
  // A reload forgets what Home offered, so it falls to everything that is due.
  const offered = useMemo(
    () => lineUp({ overview }, offeredIds ?? idsOf(agendaOf(overview.rooms, null).startable)),
    [overview, offeredIds],
  );
  const [choice, setChoice] = useState<Choice>(() => {
    const total = minutesAllowedBy(usePickedWork.getState().minutes);
    return {
      ids: new Set(idsOf(fitInto(offered, total))),
      shortcut: total === Infinity ? 'all' : String(total),
    };
  });
  const chosen = offered.filter(({ task }) => choice.ids.has(task.id));

  const toggle = (taskId: string): void => {
    const ids = new Set(choice.ids);
    if (!ids.delete(taskId)) ids.add(taskId);
    setChoice({ ids, shortcut: null });
  };

  return (
    <Screen
      scrolls={false}
      header={<TopBar title={t('session.choose.open')} />}
      footer={
        <>
          {chosen.length === 0 && (
            <Text role="alert" variant="small" tone="second" centred>
              {t(offered.length > 0 ? 'session.choose.none' : 'session.choose.nothingDue')}
            </Text>
          )}
          <StartButton tasks={chosen} open={() => navigation.replace('Session')} />
        </>
      }
    >
      <ScreenList
        data={offered}
        extraData={choice}
        keyExtractor={({ task }) => task.id}
        header={
          <ChoiceShortcuts
            tasks={offered}
            chosen={choice.shortcut}
            onPick={(shortcut, tasks) => setChoice({ ids: new Set(idsOf(tasks)), shortcut })}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === offered.length - 1}>
            <ChoiceRow
              title={item.task.name}
              subtitle={whereAndHowLong(item, t)}
              badges={
                item.state === 'overdue' && (
                  <Pill tone="danger" label={t('due.overdue', { count: item.overdueDays })} />
                )
              }
              checked={choice.ids.has(item.task.id)}
              onPress={() => toggle(item.task.id)}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
