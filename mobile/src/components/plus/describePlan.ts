import type { Standing } from '@hcs/core/plan/status';
import type { Product } from '../../billing/billing';
import type { Translate } from '../../locales/types';
import type { Wording } from '../../locales/wording';
import type { IconName } from '../ui/Icon';

export interface PlanWords {
  icon: IconName;
  title: string;
  message: string;
}

const ICONS: Record<Standing['kind'], IconName> = {
  free: 'leaf-outline',
  pending: 'hourglass-outline',
  trial: 'sparkles',
  subscribed: 'sparkles',
  cancelled: 'calendar-outline',
  paymentProblem: 'card-outline',
  lifetime: 'infinite',
  family: 'people',
  ended: 'leaf-outline',
};

export function describeStanding(standing: Standing, { t, formatDay }: Wording): PlanWords {
  const heading = { icon: ICONS[standing.kind], title: t(`standing.${standing.kind}.title`) };
  if (standing.kind === 'ended') {
    return { ...heading, message: `${t(`endReason.${standing.reason}`)} ${t('planNotice.nothingDeleted')}` };
  }
  if (!('until' in standing)) return { ...heading, message: t(`standing.${standing.kind}.message`) };
  const day = formatDay(new Date(standing.until), 'full');
  return { ...heading, message: t(`standing.${standing.kind}.message`, { day }) };
}

/** What the user agrees to by buying: the trial, the full price after it, and how it renews. */
export function describeTerms({ id, price, trialDays }: Product, t: Translate): string {
  if (id === 'lifetime') return t('product.lifetime.terms', { price });
  return trialDays
    ? t(`product.${id}.termsAfterTrial`, { price, days: trialDays })
    : t(`product.${id}.terms`, { price });
}

export function describeOffer({ id, trialDays }: Product, t: Translate): string {
  return id !== 'lifetime' && trialDays
    ? t(`product.${id}.trial`, { days: trialDays })
    : t(`product.${id}.billing`);
}

export function describeBuying({ id, price, trialDays }: Product, t: Translate): string {
  if (trialDays) return t('paywall.startTrial', { days: trialDays });
  return t(id === 'lifetime' ? 'paywall.buy' : 'paywall.subscribe', { price });
}
