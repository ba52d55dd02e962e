import type { Assignment, AssignmentStatus } from '@hcs/core/records/model';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { answerAssignment, withdrawAssignment } from '../../actions/assignments';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { isOpenAssignment } from '../../storage/state';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Box } from '../ui/hosts';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import type { RowProps } from '../ui/Row';
import type { TintedTone } from '../ui/tones';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'onPress'> {
  assignment: Assignment;
}

const TONES: Record<AssignmentStatus, TintedTone> = {
  pending: 'safety',
  accepted: 'green',
  rejected: 'danger',
  done: 'green',
};

/** An assignment with its status, and whatever the user can do about it. */
export function AssignmentCard({ assignment, ...row }: Props): ReactElement {
  const t = useT();
  const board = useBoard();
  const { run } = useAction();
  const me = useBoardState((state) => state.docs.memberId);
  const [handingBack, setHandingBack] = useState(false);
  const { id, status, fromMember, toMember } = assignment;
  const answer = (reply: 'accepted' | 'rejected') => () => run(() => answerAssignment(board, id, reply));
  const withdraw = (): Promise<boolean> => run(() => withdrawAssignment(board, id));
  const icon = status === 'done' ? 'checkmark' : undefined;
  const mine = toMember === me;
  const open = isOpenAssignment(assignment);
  const asked = mine && status === 'pending';

  return (
    <>
      <Card role="group" aria-label={row.title}>
        <Row
          {...row}
          badges={<Pill icon={icon} tone={TONES[status]} label={t(`assignments.status.${status}`)} />}
        />
        {asked && (
          <Box style={styles.answers}>
            <ButtonPair>
              <Button kind="outline" label={t('assignments.reject')} onPress={answer('rejected')} />
              <Button label={t('assignments.accept')} onPress={answer('accepted')} />
            </ButtonPair>
          </Box>
        )}
        {open && mine && !asked && (
          // It takes the place of Accept, so it asks first: a double tap must not give the task away.
          <Button kind="plain" label={t('assignments.handBack')} onPress={() => setHandingBack(true)} />
        )}
        {open && !mine && fromMember === me && (
          <Button kind="plain" label={t('assignments.withdraw')} onPress={withdraw} />
        )}
      </Card>
      {open && handingBack && (
        <ConfirmSheet
          title={t('assignments.handBackTitle')}
          confirmLabel={t('assignments.handBack')}
          onConfirm={fromMember === me ? withdraw : answer('rejected')}
          onClose={() => setHandingBack(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ answers: { padding: space.sm } });
