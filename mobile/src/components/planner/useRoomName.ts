import { roomNameField } from '@hcs/core/records/fields';
import { LIMITS } from '@hcs/core/records/limits';
import { useState } from 'react';
import { useT } from '../../context/preferences';
import { problemOf } from '../../locales/problems';

interface RoomNameInput {
  /** Props for a `Field`. */
  field: { label: string; value: string; problem: string | null; onChangeText: (text: string) => void };
  /** The tidied name, or undefined after putting the problem beside the field. */
  submit: () => string | undefined;
}

export function useRoomName(initial: string): RoomNameInput {
  const t = useT();
  const [value, setValue] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const result = roomNameField.safeParse(value);
  // An empty field is not a mistake until the user tries to save it.
  const problem = submitted || value.trim() ? problemOf(result, LIMITS.roomName, t) : null;
  return {
    field: { label: t('rooms.name'), value, problem, onChangeText: setValue },
    submit: () => {
      setSubmitted(true);
      return result.data;
    },
  };
}
