import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { LEGAL_PAGES } from '../../screens/Plus/routes';
import { space } from '../../theme/metrics';
import { Box } from '../ui/hosts';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function LegalLinks(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Box style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Tap key={page} onPress={() => navigation.navigate(page)} style={styles.link}>
          <Text variant="caption" tone="second" style={styles.underlined}>
            {t(`legal.${page}`)}
          </Text>
        </Tap>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than their text, so they may reach into the space around them.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
  link: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
