import type { ReactElement } from 'react';
import { useWaitingCount } from '../components/household/useWaitingCount';
import { Box } from '../components/ui/hosts';
import { Icon } from '../components/ui/Icon';
import { Tap } from '../components/ui/Tap';
import { Text } from '../components/ui/Text';
import { useT } from '../context/preferences';
import { useCramped } from '../hooks/useCramped';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/themed';
import type { TabName } from './routes';

const ICONS = {
  Home: 'home',
  Rooms: 'grid',
  History: 'time',
  Household: 'people',
  Settings: 'settings',
} as const;

interface Props {
  name: TabName;
  active: boolean;
  onPress: () => void;
}

export function TabButton({ name, active, onPress }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const cramped = useCramped();
  const waiting = useWaitingCount();
  const count = name === 'Household' ? waiting : 0;
  const label = t(`tabs.${name}`);
  const tone = active ? 'green' : 'second';

  return (
    <Tap
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? t('tabs.withNews', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Box>
        <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={cramped ? 26 : 22} tone={tone} />
        {count > 0 && <Box style={styles.dot} />}
      </Box>
      {/* Five labels cannot grow with the text size, so where they would not fit the icons stand alone. */}
      {!cramped && (
        <Text
          variant={active ? 'captionStrong' : 'caption'}
          tone={tone}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.card },
  label: { fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
  dot: {
    position: 'absolute',
    top: -2,
    right: -6,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: palette.dangerText,
  },
}));
