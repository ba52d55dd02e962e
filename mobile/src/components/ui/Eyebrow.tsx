import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../context/preferences';
import { Text } from './Text';
import type { Tone } from './tones';

interface Props {
  children: string;
  tone?: Tone;
  level?: 2 | 3;
}

/** A small line in capitals, over a title or a card. */
export function Eyebrow({ children, tone = 'green', level }: Props): ReactElement {
  // A phone capitalises by the device's language, and only Turkish keeps the dot on a capital i.
  const turkish = useWording((wording) => wording.language === 'tr');
  return (
    <Text variant="captionStrong" tone={tone} level={level} style={styles.capitals}>
      {turkish ? children.replace(/i/g, 'İ') : children}
    </Text>
  );
}

const styles = StyleSheet.create({ capitals: { textTransform: 'uppercase', letterSpacing: 1 } });
