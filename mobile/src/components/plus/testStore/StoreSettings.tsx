import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECKOUTS } from '../../../billing/local/state';
import { useT } from '../../../context/preferences';
import { space } from '../../../theme/metrics';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import type { StorePanelProps } from './props';

const SWITCHES = ['familySharing', 'outage'] as const;

export function StoreSettings({ state, send }: StorePanelProps): ReactElement {
  const t = useT();
  const [confirming, setConfirming] = useState(false);
  const startOver = (): void => {
    setConfirming(false);
    send({ type: 'startOver' });
  };

  return (
    <>
      <Section title={t('testStore.store')}>
        <Card>
          <View style={styles.field}>
            <ChipGroup
              label={t('testStore.nextPurchase')}
              options={CHECKOUTS}
              value={state.checkout}
              labelOf={(checkout) => t(`testStore.checkout.${checkout}`)}
              onChange={(checkout) => send({ type: 'setCheckout', checkout })}
            />
          </View>
          {SWITCHES.map((name) => (
            <SwitchRow
              key={name}
              title={t(`testStore.switches.${name}.title`)}
              subtitle={t(`testStore.switches.${name}.hint`)}
              value={state[name]}
              onChange={(on) => send({ type: 'switchStore', name, on })}
            />
          ))}
        </Card>
      </Section>
      <Card>
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('testStore.startOver')}
          onPress={() => setConfirming(true)}
        />
      </Card>
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('testStore.startOver')}
          message={t('testStore.startOverMessage')}
          confirmLabel={t('testStore.startOver')}
          onConfirm={startOver}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { padding: space.md } });
