import { useBoardState } from '../context/BoardContext';
import { useT } from '../context/preferences';

/** Gives a housemate's display name, or null for the user. */
export function useMemberName(): (memberId: string) => string | null {
  const t = useT();
  const me = useBoardState((state) => state.docs.memberId);
  const members = useBoardState((state) => state.docs.household?.members);
  return (memberId) =>
    memberId === me
      ? null
      : (members?.find(({ id }) => id === memberId)?.displayName ?? t('common.formerMember'));
}
