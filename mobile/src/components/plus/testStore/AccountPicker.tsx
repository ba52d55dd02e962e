import type { ReactElement } from 'react';
import { ACCOUNT_IDS, FAMILY_SEATS } from '../../../billing/local/state';
import { useT } from '../../../context/preferences';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { Section } from '../../ui/Section';
import type { StorePanelProps } from './props';

/** The accounts, grouped by whether they are in the family group. */
export function AccountPicker({ state, send }: StorePanelProps): ReactElement {
  const t = useT();
  const members = ACCOUNT_IDS.filter((id) => state.accounts[id].membership === 'member');
  const groups = [
    { label: t('testStore.inGroup', { taken: members.length, seats: FAMILY_SEATS }), options: members },
    { label: t('testStore.outsideGroup'), options: ACCOUNT_IDS.filter((id) => !members.includes(id)) },
  ];
  return (
    <Section title={t('testStore.signedIn')}>
      <Card padded>
        {groups.map((group, index) => (
          <ChipGroup
            key={index}
            {...group}
            value={state.signedIn}
            labelOf={String}
            onChange={(account) => send({ type: 'signIn', account })}
          />
        ))}
      </Card>
    </Section>
  );
}
