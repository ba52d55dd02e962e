import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { size, space } from '../../theme/metrics';
import { LARGE_TEXT } from '../../theme/type';
import type { TypeVariant } from '../../theme/type';
import { Box } from './hosts';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tap } from './Tap';
import type { TapProps } from './Tap';
import { Text } from './Text';
import type { TintedTone } from './tones';

export interface RowProps extends Partial<Omit<TapProps, 'children'>> {
  title: string;
  titleVariant?: TypeVariant;
  subtitle?: string;
  icon?: IconName;
  /** Colours the tile; `danger` colours the title too. */
  tone?: TintedTone;
  /** Goes where the icon tile would. */
  leading?: ReactNode;
  /** Pills, which sit beside the text, or under it when there is no room. */
  badges?: ReactNode;
  /** Replaces the chevron of a row that can be tapped. Null leaves the place empty. */
  trailing?: ReactNode;
}

export function Row(props: RowProps): ReactElement {
  const {
    title,
    titleVariant = 'bodyStrong',
    subtitle,
    icon,
    tone,
    leading,
    badges,
    trailing,
    onPress,
    style,
    ...rest
  } = props;
  const cramped = useCramped();
  const content = (
    <>
      {icon ? !(cramped && LARGE_TEXT) && <IconTile name={icon} tone={tone} /> : leading}
      <Box style={styles.words}>
        <Text variant={titleVariant} tone={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="second">
            {subtitle}
          </Text>
        ) : null}
        {cramped && badges ? <Box style={styles.badgesUnder}>{badges}</Box> : null}
      </Box>
      {!cramped && badges ? <Box style={styles.badgesBeside}>{badges}</Box> : null}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} tone="second" /> : trailing}
    </>
  );

  if (!onPress) return <Box style={[styles.row, style]}>{content}</Box>;
  return (
    <Tap onPress={onPress} style={[styles.row, style]} {...rest}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  badgesBeside: { alignItems: 'flex-end', gap: space.xxs, maxWidth: '45%' },
  badgesUnder: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs, marginTop: space.xxs },
});
