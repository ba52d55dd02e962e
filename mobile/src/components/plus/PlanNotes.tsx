import { hasPlus } from '@hcs/core/plan/status';
import type { PlanStatus } from '@hcs/core/plan/status';
import type { ReactElement } from 'react';
import { useWording } from '../../context/preferences';
import { Notice } from '../ui/Notice';

interface Props {
  status: PlanStatus;
  unreachable: boolean;
}

/** What is true beside the plan itself: an outage, a request, or paying for what one has anyway. */
export function PlanNotes({ status, unreachable }: Props): ReactElement {
  const { t, formatDay } = useWording();
  const { standing, trustedUntil, alsoShared, renewing, pending } = status;
  const outage = trustedUntil
    ? t('yourPlan.unreachable.keptUntil', { day: formatDay(new Date(trustedUntil), 'full') })
    : t(hasPlus(status) ? 'yourPlan.unreachable.kept' : 'yourPlan.unreachable.free');
  const spare = standing.kind === 'lifetime' || standing.kind === 'family';

  return (
    <>
      {unreachable && (
        <Notice icon="cloud-offline-outline" title={t('yourPlan.unreachable.title')} message={outage} />
      )}
      {alsoShared && (
        <Notice
          icon="people-outline"
          title={t('yourPlan.alsoShared.title')}
          message={t(renewing && !spare ? 'yourPlan.alsoShared.paying' : 'yourPlan.alsoShared.paid')}
        />
      )}
      {renewing && spare && (
        <Notice icon="card-outline" title={t('yourPlan.spare.title')} message={t('yourPlan.spare.message')} />
      )}
      {pending && standing.kind !== 'pending' && (
        <Notice
          icon="hourglass-outline"
          title={t('standing.pending.title')}
          message={t(`product.${pending}.name`)}
        />
      )}
    </>
  );
}
