import type { ReactElement } from 'react';
import type { Product } from '../../billing/billing';
import { useT } from '../../context/preferences';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { describeBuying, describeTerms } from './describePlan';
import { Notice } from '../ui/Notice';
import { TestStoreLine } from './TestStoreLine';

interface Props {
  lifetime: Product;
  /** A subscription of the user's will go on being charged. */
  renewing: boolean;
  onBuy: () => void;
  onClose: () => void;
}

export function LifetimeSheet({ lifetime, renewing, onBuy, onClose }: Props): ReactElement {
  const t = useT();
  const buy = (): void => {
    onClose();
    onBuy();
  };
  return (
    <ConfirmSheet
      title={t('yourPlan.toLifetime')}
      message={describeTerms(lifetime, t)}
      confirmLabel={describeBuying(lifetime, t)}
      onConfirm={buy}
      onClose={onClose}
    >
      {renewing && <Notice icon="alert-circle-outline" message={t('yourPlan.lifetimeWarning')} />}
      <TestStoreLine />
    </ConfirmSheet>
  );
}
