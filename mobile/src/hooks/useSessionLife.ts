import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { SessionControls } from '../actions/session/controls';
import { useWording } from '../context/preferences';
import { showToast } from '../context/toasts';
import { feelDone, feelTick } from '../platform/haptics';

/** Ties an open session to the phone around it: the background, every way of going back, and touch feedback. */
export function useSessionLife(controls: SessionControls): void {
  const navigation = useNavigation();
  const { runner } = controls;

  useEffect(() => {
    const watching = AppState.addEventListener('change', (status) => {
      if (status === 'background') runner.hide();
      if (status === 'active') runner.show();
    });
    return () => watching.remove();
  }, [runner]);

  useEffect(
    () =>
      runner.store.subscribe(({ remark }, before) => {
        if (remark === before.remark) return;
        if (remark?.kind === 'ticked' || remark?.kind === 'tickedAgain') feelTick();
        if (remark?.kind === 'done') feelDone();
      }),
    [runner],
  );

  useEffect(() => {
    let asked = false;
    return navigation.addListener('beforeRemove', (event) => {
      const goAnyway = (): void => {
        asked = true;
        navigation.dispatch(event.data.action);
      };
      if (!asked && controls.holdsBackClosing(goAnyway)) return event.preventDefault();
      void runner.leave().then(() => {
        if (runner.state.failure) showToast({ message: useWording.getState().t('session.note.unsaved') });
      });
    });
  }, [navigation, controls, runner]);
}
