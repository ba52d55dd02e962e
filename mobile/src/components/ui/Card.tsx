import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement } from 'react';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from './hosts';
import type { BoxProps } from './hosts';

interface Props extends BoxProps {
  /** For free content. Without it the children are rows, with a line between each two. */
  padded?: boolean;
}

export function Card({ padded, style, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Box style={[styles.card, padded && styles.padded, style]} {...rest}>
      {padded
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Box style={styles.divider} />}
              {child}
            </Fragment>
          ))}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    boxShadow: `0 8px 16px -6px ${palette.glow}`,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.sm },
  divider: { height: 1, backgroundColor: palette.divider },
}));
