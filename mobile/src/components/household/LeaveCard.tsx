import type { Household } from '@hcs/core/records/model';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useBoard } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { showToast } from '../../context/toasts';
import { useAction } from '../../hooks/useAction';
import { leaveHousehold } from '../../actions/sharing';
import { sharingFor } from '../../sync/service';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  household: Household;
  me: string;
}

export function LeaveCard({ household: { members, ownerId }, me }: Props): ReactElement {
  const t = useT();
  const board = useBoard();
  const { run, busy } = useAction();
  const [asking, setAsking] = useState(false);
  const heir = members.find(({ id }) => id !== me);

  const leave = async (): Promise<void> => {
    // Housemates get the user's last work first.
    await sharingFor(board)?.loop.drainBriefly();
    await leaveHousehold(board);
    showToast({ message: t('household.leave.done') });
  };

  return (
    <>
      <Card>
        <Row
          icon="exit-outline"
          tone="danger"
          title={t('household.leave.action')}
          onPress={() => setAsking(true)}
        />
      </Card>
      {asking && (
        <ConfirmSheet
          destructive
          title={t('household.leave.title')}
          message={t('household.leave.message')}
          confirmLabel={t(busy ? 'household.waiting' : 'household.leave.confirm')}
          onConfirm={() => run(leave)}
          onClose={() => setAsking(false)}
        >
          {ownerId === me && (
            <Text tone="second">
              {heir ? t('household.leave.handsOver', { name: heir.displayName }) : t('household.leave.last')}
            </Text>
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
