import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Button } from './Button';
import { ButtonPair } from './ButtonPair';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
}

/** A sheet that ends in Cancel and one action. The caller closes it, so it can stay open when the action fails. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...sheet
}: Props): ReactElement {
  const t = useT();
  return (
    <Sheet
      {...sheet}
      footer={
        <ButtonPair>
          <Button kind="outline" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
          <Button kind={destructive ? 'danger' : 'main'} label={confirmLabel} onPress={onConfirm} />
        </ButtonPair>
      }
    />
  );
}
