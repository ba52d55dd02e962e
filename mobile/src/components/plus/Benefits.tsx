import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { PAYWALL_REASONS } from '../../screens/Plus/routes';
import type { PaywallReason } from '../../screens/Plus/routes';
import { Points } from './Points';

interface Props {
  first?: PaywallReason;
}

export function Benefits({ first }: Props): ReactElement {
  const t = useT();
  const order = [...PAYWALL_REASONS].sort((a, b) => Number(b === first) - Number(a === first));
  return <Points points={order.map((reason) => ({ text: t(`paywall.${reason}.benefit`) }))} />;
}
