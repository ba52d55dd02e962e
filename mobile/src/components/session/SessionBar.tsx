import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { useCramped } from '../../hooks/useCramped';
import { useGoHome } from '../../navigation/useGoHome';
import { TopBar } from '../layout/TopBar';
import { Button } from '../ui/Button';
import { Box } from '../ui/hosts';
import { IconButton } from '../ui/IconButton';
import { Shield } from './Shield';

interface Props {
  /** Goes beside the close button. */
  children?: ReactNode;
  /** For a page with no Finish at its foot. */
  withFinish?: boolean;
}

export function SessionBar({ children, withFinish }: Props): ReactElement {
  const t = useT();
  const goHome = useGoHome();
  const cramped = useCramped();
  const { controls } = useSessionKit();
  const focused = useLive(({ session }) => session.view === 'focus');
  const viewLabel = t(focused ? 'session.toChecklist' : 'session.toFocus');
  const changeView = (): void => controls.changeView(focused ? 'checklist' : 'focus');
  const finish = (): void => controls.finish();

  return (
    <TopBar
      closes
      onLeave={goHome}
      action={
        <Box style={styles.actions}>
          {focused || cramped ? (
            <IconButton
              icon={focused ? 'list' : 'leaf-outline'}
              tone="green"
              label={viewLabel}
              onPress={changeView}
            />
          ) : (
            <Button
              kind="plain"
              icon="leaf-outline"
              label={t('settings.focusMode')}
              aria-label={viewLabel}
              onPress={changeView}
            />
          )}
          {withFinish && (
            <Box>
              {cramped ? (
                <IconButton icon="flag-outline" tone="green" label={t('session.finish')} onPress={finish} />
              ) : (
                <Button kind="plain" label={t('session.finish')} onPress={finish} />
              )}
              <Shield />
            </Box>
          )}
        </Box>
      }
    >
      {children}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});
