import { INVITE_CODE_LENGTH } from '@hcs/core/sync/inviteCode';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { EntryForm } from '../../components/household/EntryForm';
import { InviteCodeField } from '../../components/household/InviteCodeField';
import { useServerCall } from '../../components/household/useServerCall';
import { useT } from '../../context/preferences';

export function JoinScreen(): ReactElement {
  const t = useT();
  const { call, busy, problem, clearProblem } = useServerCall();
  const [code, setCode] = useState('');
  const [tooShort, setTooShort] = useState(false);

  const type = (typed: string): void => {
    setCode(typed);
    setTooShort(false);
    clearProblem();
  };
  const join = (displayName: string | undefined): void => {
    const whole = code.length === INVITE_CODE_LENGTH;
    setTooShort(!whole);
    if (whole && displayName) void call((syncer) => syncer.join(code, displayName));
  };

  return (
    <EntryForm
      title={t('household.join.title')}
      submitLabel={t('household.intro.join')}
      busy={busy}
      onSubmit={join}
    >
      <InviteCodeField
        code={code}
        problem={tooShort ? t('household.join.incomplete') : problem}
        onChange={type}
      />
    </EntryForm>
  );
}
