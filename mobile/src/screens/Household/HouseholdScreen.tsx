import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { InviteCard } from '../../components/household/InviteCard';
import { LeaveCard } from '../../components/household/LeaveCard';
import { MemberList } from '../../components/household/MemberList';
import { Notice } from '../../components/ui/Notice';
import { useWaitingCount } from '../../components/household/useWaitingCount';
import { Welcome } from '../../components/household/Welcome';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';

export function HouseholdScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const waiting = useWaitingCount();
  const household = useBoardState((state) => state.docs.household);
  const me = useBoardState((state) => state.docs.memberId);
  const catchingUp = useBoardState((state) => Boolean(state.docs.syncPlace?.backlog));
  const owner = household?.ownerId === me;

  return (
    <Screen>
      <PageTitle tab eyebrow={t('household.eyebrow')} title={t('tabs.Household')} />
      {household ? (
        <>
          {!household.ownerHasPlus && (
            <Notice
              icon="information-circle-outline"
              message={t(`household.lapsed.${owner ? 'owner' : 'member'}`)}
            />
          )}
          <Card>
            <Row
              icon="swap-horizontal"
              title={t('assignments.title')}
              subtitle={t('assignments.summary')}
              badges={
                waiting > 0 && <Pill tone="danger" label={t('assignments.fresh', { count: waiting })} />
              }
              onPress={() => navigation.navigate('Assignments')}
            />
          </Card>
          <InviteCard household={household} owner={owner} />
          <MemberList household={household} me={me} />
          <LeaveCard household={household} me={me} />
          {catchingUp && <Notice icon="cloud-download-outline" message={t('household.catchingUp')} />}
        </>
      ) : (
        <Welcome />
      )}
    </Screen>
  );
}
