import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

interface Props {
  children: string;
  id?: string;
}

/** An error beside the thing that caused it. */
export function Problem({ children, id }: Props): ReactElement {
  // A browser reads out the role; a phone has to be told.
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text id={id} role="alert" variant="small" tone="danger">
      {children}
    </Text>
  );
}
