import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';
import { AlreadyBoughtSheet } from './AlreadyBoughtSheet';

interface Props {
  shareable: boolean;
  onRestore: () => void;
}

/** Whom the chosen product covers, as the store reports it. */
export function Coverage({ shareable, onRestore }: Props): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <Box>
      <Text variant="small" tone="second" centred style={styles.line}>
        {t(shareable ? 'paywall.coversFamily' : 'paywall.coversYou')}
      </Text>
      {shareable && (
        <Button
          kind="plain"
          label={t('alreadyBought.title')}
          onPress={() => setOpen(true)}
          style={styles.link}
        />
      )}
      {open && <AlreadyBoughtSheet onRestore={onRestore} onClose={() => setOpen(false)} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.xl },
  link: { alignSelf: 'center', maxWidth: '100%' },
});
