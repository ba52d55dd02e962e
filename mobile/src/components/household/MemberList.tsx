import { LIMITS } from '@hcs/core/records/limits';
import type { Household, Member } from '@hcs/core/records/model';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Initial } from './Initial';
import { ServerSheet } from './ServerSheet';

interface Props {
  household: Household;
  me: string;
}

export function MemberList({ household: { members, ownerId }, me }: Props): ReactElement {
  const t = useT();
  const [removing, setRemoving] = useState<Member | null>(null);

  return (
    <Section title={t('household.members.title', { count: members.length, most: LIMITS.householdMembers })}>
      <Card>
        {members.map((member) => (
          <Row
            key={member.id}
            leading={<Initial name={member.displayName} />}
            title={member.displayName}
            subtitle={member.id === me ? t('common.you') : undefined}
            badges={member.id === ownerId && <Pill label={t('household.members.owner')} />}
            trailing={
              ownerId === me &&
              member.id !== me && (
                <IconButton
                  icon="person-remove-outline"
                  tone="second"
                  label={t('household.members.remove', { name: member.displayName })}
                  onPress={() => setRemoving(member)}
                />
              )
            }
          />
        ))}
      </Card>
      {removing && (
        <ServerSheet
          destructive
          title={t('household.members.removeTitle', { name: removing.displayName })}
          message={t('household.members.removeMessage')}
          confirmLabel={t('household.members.removeConfirm')}
          work={(syncer) => syncer.removeMember(removing.id)}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
