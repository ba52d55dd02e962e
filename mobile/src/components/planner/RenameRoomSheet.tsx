import type { Room } from '@hcs/core/records/model';
import type { ReactElement } from 'react';
import { renameRoom } from '../../actions/rooms';
import { useBoard } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { useRoomName } from './useRoomName';

interface Props {
  room: Room;
  onClose: () => void;
}

export function RenameRoomSheet({ room, onClose }: Props): ReactElement {
  const t = useT();
  const board = useBoard();
  const { run } = useAction();
  const name = useRoomName(room.name);

  const save = async (): Promise<void> => {
    const tidy = name.submit();
    if (tidy && (await run(() => renameRoom(board, room.id, tidy)))) onClose();
  };

  return (
    <ConfirmSheet
      title={t('rooms.rename')}
      confirmLabel={t('common.save')}
      onConfirm={save}
      onClose={onClose}
      keepOpen={name.field.value !== room.name}
    >
      <Field {...name.field} returnKeyType="done" onSubmitEditing={save} />
    </ConfirmSheet>
  );
}
