import { allowsCustomInterval } from '@hcs/core/plan/access';
import type { DayRange } from '@hcs/core/records/model';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { describeShift } from './describeShift';
import { Points } from './Points';
import type { Point } from './Points';

interface Props {
  vacation: DayRange | null;
}

/** Lists only what the lapse did change on this board. */
export function LapseChanges({ vacation }: Props): ReactElement | null {
  const t = useT();
  const { access, tasks } = useBoardState((state) => state.overview);
  const ownsHousehold = useBoardState(({ docs }) => docs.household?.ownerId === docs.memberId);
  const readOnly = access.readOnlyRoomIds.size;
  const fallenBack = [...tasks.values()].filter(
    ({ task }) => task.frequency === 'custom' && !allowsCustomInterval(access, task.roomId),
  ).length;

  const points: Point[] = [];
  if (readOnly > 0) points.push({ icon: 'eye-outline', text: t('planNotice.readOnly', { count: readOnly }) });
  if (fallenBack > 0) points.push({ icon: 'repeat', text: t('planNotice.intervals', { count: fallenBack }) });
  if (vacation)
    points.push({
      icon: 'airplane-outline',
      text: `${t('planNotice.vacation')} ${describeShift(vacation, t)}`.trim(),
    });
  if (ownsHousehold) points.push({ icon: 'home-outline', text: t('planNotice.household') });
  return points.length > 0 ? <Points variant="small" points={points} /> : null;
}
