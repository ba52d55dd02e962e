import { roomNameField } from '@hcs/core/records/fields';
import { LIMITS } from '@hcs/core/records/limits';
import { useT } from '../../context/preferences';
import { useTextField } from '../../hooks/useTextField';
import type { TextInputState } from '../../hooks/useTextField';

export function useRoomName(initial: string): TextInputState {
  return useTextField(useT()('rooms.name'), roomNameField, LIMITS.roomName, initial);
}
