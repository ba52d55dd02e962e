import type { ReactElement } from 'react';
import type { Room } from '@hcs/core/records/model';

export function RoomSharing(_: { room: Room }): ReactElement | null {
  return null;
}
