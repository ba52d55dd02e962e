import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canSetMembership } from '../../../billing/local/commands';
import { ACCOUNT_SWITCHES, MEMBERSHIPS, ORGANISER } from '../../../billing/local/state';
import type { Membership } from '../../../billing/local/state';
import { useT } from '../../../context/preferences';
import { showToast } from '../../../context/toasts';
import { space } from '../../../theme/metrics';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import type { StorePanelProps } from './props';

export function AccountSettings({ state, send }: StorePanelProps): ReactElement {
  const t = useT();
  const account = state.signedIn;
  const settings = state.accounts[account];
  const setMembership = (membership: Membership): void =>
    canSetMembership(state, account, membership)
      ? send({ type: 'setMembership', account, membership })
      : showToast({ message: t('testStore.groupFull') });

  return (
    <Section title={t('testStore.account', { name: account })}>
      <Card>
        {account === ORGANISER ? (
          <SwitchRow
            title={t('testStore.switches.organiserSharesPayment.title')}
            subtitle={t('testStore.switches.organiserSharesPayment.hint')}
            value={state.organiserSharesPayment}
            onChange={(on) => send({ type: 'switchStore', name: 'organiserSharesPayment', on })}
          />
        ) : (
          <View style={styles.field}>
            <ChipGroup
              label={t('testStore.group')}
              options={MEMBERSHIPS}
              value={settings.membership}
              labelOf={(membership) => t(`testStore.membership.${membership}`)}
              onChange={setMembership}
            />
          </View>
        )}
        {ACCOUNT_SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`testStore.switches.${name}.title`)}
            subtitle={t(`testStore.switches.${name}.hint`)}
            value={settings[name]}
            onChange={(on) => send({ type: 'switchAccount', account, name, on })}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ field: { padding: space.md } });
