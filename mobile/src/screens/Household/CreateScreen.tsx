import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { EntryForm } from '../../components/household/EntryForm';
import { useServerCall } from '../../components/household/useServerCall';
import { SCREENFUL } from '../../components/layout/ScreenList';
import { ROOM_ICONS } from '../../components/planner/roomIcons';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { usePlusGate } from '../../hooks/usePlusGate';

export function CreateScreen(): ReactElement {
  const t = useT();
  const passGate = usePlusGate();
  const { call, busy, problem } = useServerCall();
  const rooms = useBoardState((state) => state.overview.rooms);
  const drawn = useDeferredValue(rooms, rooms.slice(0, SCREENFUL));
  const [picked, setPicked] = useState<readonly string[]>([]);

  const toggle = (id: string): void =>
    setPicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const create = async (displayName: string | undefined): Promise<void> => {
    // This screen has an address of its own, and Plus may lapse while it is open.
    if (!displayName || !(await passGate('household', (access) => access.canCreateHousehold))) return;
    await call((syncer) => syncer.create(displayName, picked));
  };

  return (
    <EntryForm
      title={t('household.create.title')}
      submitLabel={t('household.intro.create')}
      busy={busy}
      problem={problem}
      onSubmit={create}
    >
      <Section title={t('household.create.rooms')}>
        {rooms.length > 0 && (
          <Card>
            {drawn.map(({ room, tasks }) => (
              <ChoiceRow
                key={room.id}
                icon={ROOM_ICONS[room.kind]}
                title={room.name}
                subtitle={t('common.tasks', { count: tasks.length })}
                checked={picked.includes(room.id)}
                onPress={() => toggle(room.id)}
              />
            ))}
          </Card>
        )}
        <Text variant="small" tone="second">
          {t(rooms.length > 0 ? 'household.create.hint' : 'household.create.noRooms')}
        </Text>
      </Section>
    </EntryForm>
  );
}
