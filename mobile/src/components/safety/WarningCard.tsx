import type { Warning } from '@hcs/core/safety/warnings';
import type { ReactElement } from 'react';
import { themedStyles } from '../../theme/themed';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { HAZARD_ICONS } from './hazardIcons';

interface Props {
  warnings: readonly Warning[];
}

export function WarningCard({ warnings }: Props): ReactElement | null {
  const styles = useStyles();
  if (warnings.length === 0) return null;
  return (
    <Card>
      {warnings.map((warning) => (
        <Row
          key={warning.key}
          icon={warning.kind === 'clash' ? 'warning' : HAZARD_ICONS[warning.key]}
          tone="safety"
          title={warning.title}
          subtitle={warning.body}
          style={styles.warning}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  warning: { alignItems: 'flex-start', backgroundColor: palette.safetyRow },
}));
