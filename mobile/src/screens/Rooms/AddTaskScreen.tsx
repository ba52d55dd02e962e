import type { ReactElement } from 'react';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { SuggestionList } from '../../components/planner/SuggestionList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import type { ScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';

export function AddTaskScreen({ route, navigation }: ScreenProps<'AddTask'>): ReactElement {
  const t = useT();
  const goBack = useGoBack();
  const { roomId } = route.params;
  const room = useBoardState((state) => state.rooms.get(roomId));
  if (!room) return <MissingScreen />;

  return (
    <Screen
      header={<TopBar title={t('suggestions.title')} />}
      footer={<Button label={t('suggestions.done')} onPress={goBack} />}
    >
      <Card>
        <Row
          icon="create-outline"
          title={t('suggestions.writeOwn')}
          onPress={() => navigation.replace('TaskEditor', { roomId })}
        />
      </Card>
      {room.kind !== 'custom' && <SuggestionList rooms={[room]} />}
    </Screen>
  );
}
