import { DEPARTURES } from '@hcs/core/session/model';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { IconButton } from '../ui/IconButton';
import { Note } from './Note';

/** Says which tasks were deleted or done elsewhere, and in Focus Mode whether the one on screen was edited. */
export function ChangesNote(): ReactElement | null {
  const t = useT();
  const { controls } = useSessionKit();
  const departures = useLive(({ session }) => session.departures);
  const over = useLive(({ ending }) => ending !== null);
  const edited = useLive(
    ({ session }) => session.view === 'focus' && session.editedIds.includes(session.currentId ?? ''),
  );
  const sentences = DEPARTURES.flatMap((why) => {
    const gone = departures[why];
    return gone ? t(`session.note.${why}`, gone) : [];
  });

  if (edited && !over) sentences.push(t('session.note.edited'));

  if (sentences.length === 0) return null;
  return (
    <Note message={sentences.join(' ')}>
      {!over && (
        <IconButton
          icon="close"
          tone="second"
          label={t('common.dismiss')}
          onPress={() => controls.dismissNotes()}
        />
      )}
    </Note>
  );
}
