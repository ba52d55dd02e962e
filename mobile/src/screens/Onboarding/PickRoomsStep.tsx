import { BUILT_IN_ROOM_KINDS } from '@hcs/core/records/model';
import type { BuiltInRoomKind } from '@hcs/core/records/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { addRooms } from '../../actions/rooms';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { ROOM_ICONS } from '../../components/planner/roomIcons';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';

export function PickRoomsStep({ onSkip }: { onSkip: () => void }): ReactElement {
  const t = useT();
  const board = useBoard();
  const navigation = useNavigation();
  const { run } = useAction();
  const roomsLeft = useBoardState((state) => state.overview.access.roomsLeft);
  const [picked, setPicked] = useState<readonly BuiltInRoomKind[]>([]);
  const full = picked.length >= roomsLeft;

  const toggle = (kind: BuiltInRoomKind): void =>
    setPicked(picked.includes(kind) ? picked.filter((other) => other !== kind) : [...picked, kind]);
  const rooms = BUILT_IN_ROOM_KINDS.filter((kind) => picked.includes(kind)).map((kind) => ({
    kind,
    name: t(`roomKinds.${kind}`),
  }));

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('onboarding.continue')}
            disabled={picked.length === 0}
            onPress={() => run(() => addRooms(board, rooms))}
          />
          <Button kind="plain" label={t('onboarding.skip')} onPress={onSkip} />
        </>
      }
    >
      <PageTitle top eyebrow={t('onboarding.welcome')} title={t('onboarding.title')} />
      <Text tone="second">{t('onboarding.intro')}</Text>
      <Card>
        {BUILT_IN_ROOM_KINDS.map((kind) => (
          <ChoiceRow
            key={kind}
            icon={ROOM_ICONS[kind]}
            title={t(`roomKinds.${kind}`)}
            checked={picked.includes(kind)}
            disabled={full && !picked.includes(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
      </Card>
      {full && (
        <Card>
          <Row
            icon="sparkles-outline"
            title={t('onboarding.freeLimit')}
            subtitle={t('onboarding.seePlus')}
            onPress={() => navigation.navigate('Paywall', { reason: 'rooms' })}
          />
        </Card>
      )}
    </Screen>
  );
}
