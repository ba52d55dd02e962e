import { LIMITS } from '@hcs/core/records/limits';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { keepRooms } from '../../actions/planNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TopBar } from '../../components/layout/TopBar';
import { ROOM_ICONS } from '../../components/planner/roomIcons';
import { Button } from '../../components/ui/Button';
import { CardSlice } from '../../components/ui/CardSlice';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../navigation/useGoBack';

export function ChooseRoomsScreen(): ReactElement {
  const t = useT();
  const board = useBoard();
  const goBack = useGoBack();
  const { run } = useAction();
  const { rooms, access } = useBoardState((state) => state.overview);
  const [picked, setPicked] = useState<readonly string[]>();
  const header = <TopBar title={t('chooseRooms.title')} />;

  if (access.readOnlyRoomIds.size === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="home-outline"
          title={t('chooseRooms.noNeed')}
          message={t('chooseRooms.noNeedHint')}
        />
      </Screen>
    );
  }

  const limited = rooms.filter(({ room }) => access.limitedRoomIds.has(room.id));
  const kept = limited
    .filter(({ room, readOnly }) => picked?.includes(room.id) ?? !readOnly)
    .map(({ room }) => room.id);
  const toggle = (id: string): void =>
    setPicked(kept.includes(id) ? kept.filter((other) => other !== id) : [...kept, id]);
  const spare = LIMITS.freeRooms - kept.length;
  const footer = (
    <>
      {spare !== 0 && (
        <Text role="alert" variant="small" tone="second" centred>
          {t(spare > 0 ? 'chooseRooms.pickMore' : 'chooseRooms.pickFewer', { count: Math.abs(spare) })}
        </Text>
      )}
      <Button
        label={t('chooseRooms.keep')}
        disabled={spare !== 0}
        onPress={() => run(() => keepRooms(board, kept).then(goBack))}
      />
    </>
  );

  return (
    <Screen scrolls={false} header={header} footer={footer}>
      <ScreenList
        data={limited}
        keyExtractor={({ room }) => room.id}
        header={<Text tone="second">{t('chooseRooms.intro')}</Text>}
        renderItem={({ item: { room, tasks }, index }) => (
          <CardSlice first={index === 0} last={index === limited.length - 1}>
            <ChoiceRow
              icon={ROOM_ICONS[room.kind]}
              title={room.name}
              subtitle={t('common.tasks', { count: tasks.length })}
              checked={kept.includes(room.id)}
              onPress={() => toggle(room.id)}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
