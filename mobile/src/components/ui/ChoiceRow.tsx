import type { ReactElement } from 'react';
import { Mark } from './Mark';
import { Row } from './Row';
import type { RowProps } from './Row';

interface Props extends RowProps {
  role?: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role = 'checkbox', checked, ...row }: Props): ReactElement {
  return (
    <Row
      role={role}
      aria-checked={checked}
      trailing={<Mark checked={checked} round={role === 'radio'} />}
      {...row}
    />
  );
}
