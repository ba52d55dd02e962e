import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Points } from './Points';

const CHECKS = [
  ['invitation', 'mail-open-outline'],
  ['sharing', 'people-outline'],
  ['country', 'globe-outline'],
  ['wait', 'time-outline'],
] as const;

interface Props {
  onRestore: () => void;
  onClose: () => void;
}

/** The store never says why a purchase has not reached someone, so this lists what to check. */
export function AlreadyBoughtSheet({ onRestore, onClose }: Props): ReactElement {
  const t = useT();
  return (
    <ConfirmSheet
      title={t('alreadyBought.title')}
      message={t('alreadyBought.intro')}
      cancelLabel={t('common.close')}
      confirmLabel={t('alreadyBought.check')}
      onConfirm={onRestore}
      onClose={onClose}
    >
      <Points points={CHECKS.map(([check, icon]) => ({ icon, text: t(`alreadyBought.${check}`) }))} />
    </ConfirmSheet>
  );
}
