import type { RunningSession } from '@hcs/core/session/model';
import { ticksOf, unfinishedTasks } from '@hcs/core/session/progress';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { pickToStart } from '../../context/pickedWork';
import { useT } from '../../context/preferences';
import { reportFailedWrite, showToast } from '../../context/toasts';
import { useAction } from '../../hooks/useAction';
import { space } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { Eyebrow } from '../ui/Eyebrow';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';
import type { LeftUnsafeProps } from './LeftUnsafeSheet';

// Most launches have no paused session, so its rules are not part of the first load.
const loadRules = (): Promise<typeof import('../../actions/session/paused')> =>
  import('../../actions/session/paused');

export function PausedSession({ session }: { session: RunningSession }): ReactElement {
  const t = useT();
  const board = useBoard();
  const navigation = useNavigation();
  const { run } = useAction();
  const today = useBoardState((state) => state.today);
  const tasks = useBoardState((state) => state.tasks);
  const [prompt, setPrompt] = useState<{
    Sheet: ComponentType<LeftUnsafeProps>;
    open: LeftUnsafeProps['open'];
  }>();

  useEffect(() => {
    const tidy = (): void =>
      void loadRules()
        .then(({ tidyPaused }) => tidyPaused(board))
        .catch(reportFailedWrite);
    tidy();
    const watching = AppState.addEventListener('change', (status) => status === 'active' && tidy());
    return () => watching.remove();
  }, [board, today]);

  const left = unfinishedTasks(session).flatMap(({ id }) => tasks.get(id) ?? []);
  const inHand = left.find(({ id }) => id === session.currentId) ?? left[0];
  const ticked = inHand ? ticksOf(session, inHand.id).ticked.length : 0;
  const facts = [
    ...(ticked > 0 ? [t('session.paused.ticked', { count: ticked })] : []),
    t('session.paused.left', { count: left.length }),
  ];

  const resume = (): void => {
    pickToStart(null);
    navigation.navigate('Session');
  };
  const finish = async (): Promise<void> => {
    await (await loadRules()).finishPaused(board);
    showToast({ message: t('session.paused.saved') });
  };
  const askThenFinish = async (): Promise<void> => {
    const open = await (await loadRules()).leftUnsafe(board, session);
    if (open.length === 0) return finish();
    setPrompt({ Sheet: (await import('./LeftUnsafeSheet')).LeftUnsafeSheet, open });
  };

  return (
    <Card padded role="group" aria-label={t('session.paused.title')}>
      <Box style={styles.words}>
        <Eyebrow level={2}>{t('session.paused.title')}</Eyebrow>
        {inHand && <Text variant="subheading">{inHand.name}</Text>}
        <Text variant="small" tone="second">
          {facts.join(' · ')}
        </Text>
      </Box>
      <ButtonPair>
        <Button kind="outline" label={t('session.finish')} onPress={() => void run(askThenFinish)} />
        <Button label={t('session.paused.resume')} onPress={resume} />
      </ButtonPair>
      {prompt && (
        <prompt.Sheet
          open={prompt.open}
          onConfirm={() => void run(finish)}
          onClose={() => setPrompt(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xxs / 2 } });
