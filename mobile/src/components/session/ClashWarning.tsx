import { describeClash } from '@hcs/core/safety/warnings';
import { clashesAt } from '@hcs/core/session/prompts';
import type { Work } from '@hcs/core/session/work';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { WarningCard } from '../safety/WarningCard';
import { Box } from '../ui/hosts';

interface Props {
  work: Work;
  style?: ViewStyle;
}

/** Says again what this task's products must not meet. */
export function ClashWarning({ work, style }: Props): ReactElement | null {
  const { controls, safetyText } = useSessionKit();
  // Only beginning, doing or changing a task can alter the answer, so other ticks do not redraw this.
  useLive(({ session }) => Object.keys(session.ticks).length + session.done.length);
  useLive(({ session }) => session.queue);

  const { state, findWork } = controls.runner;
  const warnings = clashesAt(state.session, work, findWork).map((clash) => describeClash(clash, safetyText));
  if (warnings.length === 0) return null;
  return (
    <Box style={style}>
      <WarningCard warnings={warnings} />
    </Box>
  );
}
