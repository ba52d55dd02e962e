import type { ReactElement } from 'react';
import type { Product } from '../../billing/billing';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Mark } from '../ui/Mark';
import { Pill } from '../ui/Pill';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { describeOffer } from './describePlan';

interface Props {
  product: Product;
  chosen: boolean;
  onChoose: () => void;
}

export function ProductCard({ product, chosen, onChoose }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const cramped = useCramped();
  const price = <Text variant="subheading">{product.price}</Text>;
  return (
    <Tap role="radio" aria-checked={chosen} onPress={onChoose} style={[styles.card, chosen && styles.chosen]}>
      <Mark round checked={chosen} />
      <Box style={styles.words}>
        <Box style={styles.name}>
          <Text variant="bodyStrong" style={styles.shrinking}>
            {t(`product.${product.id}.name`)}
          </Text>
          {product.shareable && <Pill icon="people" label={t('paywall.family')} />}
        </Box>
        {cramped && price}
        <Text variant="caption" tone="second">
          {describeOffer(product, t)}
        </Text>
      </Box>
      {!cramped && price}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    boxShadow: `0 8px 16px -6px ${palette.glow}`,
  },
  chosen: { borderColor: palette.accent },
  words: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  shrinking: { flexShrink: 1 },
}));
