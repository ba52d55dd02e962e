import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { size } from '../../theme/metrics';
import { Backdrop } from '../layout/Backdrop';
import { EmptyState } from '../ui/EmptyState';

export type TroubleKind = 'otherTab' | 'insecureAddress' | 'newerFormat' | 'cannotOpen' | 'crashed';

interface Props {
  kind: TroubleKind;
  onRetry?: () => void;
}

export function Trouble({ kind, onRetry }: Props): ReactElement {
  const t = useT();
  return (
    <Backdrop>
      <ScrollView contentContainerStyle={styles.centred}>
        <EmptyState
          level={1}
          icon={kind === 'otherTab' ? 'browsers-outline' : 'alert-circle-outline'}
          title={t(`trouble.${kind}.title`)}
          message={t(`trouble.${kind}.message`)}
          action={onRetry && { label: t('common.retry'), run: onRetry }}
        />
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', padding: size.gutter },
});
