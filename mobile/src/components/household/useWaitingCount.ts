import { useBoardState } from '../../context/BoardContext';

/** Assignments that wait for the user's answer, and outcomes that the user has not seen. */
export function useWaitingCount(): number {
  return useBoardState(({ openAssignments, docs }) => {
    const asked = [...openAssignments.values()].filter(
      ({ toMember, status }) => toMember === docs.memberId && status === 'pending',
    );
    return asked.length + (docs.unseenOutcomes?.length ?? 0);
  });
}
