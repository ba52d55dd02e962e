import type { PlannedRoom } from '@hcs/core/planner/overview';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { AddRoomSheet } from '../../components/planner/AddRoomSheet';
import { RoomRow } from '../../components/planner/RoomRow';
import { Button } from '../../components/ui/Button';
import { CardSlice } from '../../components/ui/CardSlice';
import { EmptyState } from '../../components/ui/EmptyState';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { usePlusGate } from '../../hooks/usePlusGate';
import type { TabRoutes } from '../../navigation/routes';

const renderRoom = ({ item }: { item: PlannedRoom }): ReactElement => (
  <CardSlice first last>
    <RoomRow counted planned={item} />
  </CardSlice>
);

export function RoomsScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Rooms'>): ReactElement {
  const t = useT();
  const gate = usePlusGate();
  const rooms = useBoardState((state) => state.overview.rooms);

  const addRoom = async (): Promise<void> => {
    if (await gate('rooms', (access) => access.canAddRoom || access.canAddSharedRoom))
      navigation.setParams({ adding: true });
  };

  return (
    <Screen scrolls={false} footer={<Button icon="add" label={t('rooms.add')} onPress={addRoom} />}>
      <ScreenList
        data={rooms}
        keyExtractor={({ room }) => room.id}
        renderItem={renderRoom}
        header={<PageTitle tab eyebrow={t('rooms.eyebrow')} title={t('tabs.Rooms')} />}
        ListEmptyComponent={
          <EmptyState
            icon="home-outline"
            title={t('home.noRooms.title')}
            message={t('home.noRooms.message')}
          />
        }
      />
      {route.params?.adding && <AddRoomSheet onClose={() => navigation.setParams({ adding: undefined })} />}
    </Screen>
  );
}
