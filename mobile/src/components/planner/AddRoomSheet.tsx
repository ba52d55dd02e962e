import { ROOM_KINDS } from '@hcs/core/records/model';
import type { RoomKind } from '@hcs/core/records/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { addRooms } from '../../actions/rooms';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/SwitchRow';
import { useRoomName } from './useRoomName';

export function AddRoomSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const board = useBoard();
  const navigation = useNavigation();
  const { run } = useAction();
  const { canAddRoom, canAddSharedRoom } = useBoardState((state) => state.overview.access);
  const [kind, setKind] = useState<RoomKind>('custom');
  const [shared, setShared] = useState(false);
  const name = useRoomName('');

  const nameFor = (roomKind: RoomKind): string => (roomKind === 'custom' ? '' : t(`roomKinds.${roomKind}`));
  const pickKind = (next: RoomKind): void => {
    if (name.field.value.trim() === '' || name.field.value === nameFor(kind))
      name.field.onChangeText(nameFor(next));
    setKind(next);
  };

  const save = (): void => {
    const tidy = name.submit();
    if (!tidy) return;
    void run(async () => {
      const [roomId] = (await addRooms(board, [{ name: tidy, kind, shared }])) as [string];
      onClose();
      navigation.navigate('RoomDetail', { roomId });
      if (kind !== 'custom') navigation.navigate('AddTask', { roomId });
    });
  };

  return (
    <ConfirmSheet
      title={t('rooms.add')}
      confirmLabel={t('common.save')}
      onConfirm={save}
      onClose={onClose}
      keepOpen={name.field.value !== nameFor(kind)}
    >
      <ChipGroup
        label={t('rooms.kind')}
        options={ROOM_KINDS}
        value={kind}
        labelOf={(option) => t(`roomKinds.${option}`)}
        onChange={pickKind}
      />
      <Field {...name.field} returnKeyType="done" onSubmitEditing={save} />
      {canAddSharedRoom && (
        <Card>
          <SwitchRow
            title={t('rooms.share')}
            subtitle={canAddRoom ? undefined : t('rooms.shareToAdd')}
            value={shared}
            onChange={setShared}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
