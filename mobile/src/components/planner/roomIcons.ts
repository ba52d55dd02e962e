import type { RoomKind } from '@hcs/core/records/model';
import type { IconName } from '../ui/Icon';

export const ROOM_ICONS: Record<RoomKind, IconName> = {
  kitchen: 'restaurant-outline',
  bathroom: 'water-outline',
  bedroom: 'bed-outline',
  living: 'tv-outline',
  outdoor: 'leaf-outline',
  custom: 'cube-outline',
};
