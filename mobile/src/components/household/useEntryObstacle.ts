import { useT } from '../../context/preferences';
import { SERVER_ADDRESS } from '../../platform/serverAddress';
import { useSyncStatus } from '../../sync/status';

/** Why Create and Join cannot be used now, or null if they can. */
export function useEntryObstacle(): string | null {
  const t = useT();
  const offline = useSyncStatus((status) => status.offline);
  if (!SERVER_ADDRESS) return t('household.intro.notSetUp');
  return offline ? t('household.intro.offline') : null;
}
