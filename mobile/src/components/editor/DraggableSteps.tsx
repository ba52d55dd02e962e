import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { StepRow } from './StepRow';

interface Props {
  ids: string[];
  /** The form, which scrolls when a step is held near its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onMove: (id: string, to: number) => void;
}

const renderStep = ({ item }: { item: string }): ReactElement => <StepRow id={item} />;

/** Holds the user's steps alone, and a row cannot be dragged past its edge, so nothing can pass a locked step. */
export function DraggableSteps({ ids, scrollRef, onMove }: Props): ReactElement {
  const duration = useReducedMotion() ? 0 : 150;
  return (
    <Sortable.Grid
      data={ids}
      renderItem={renderStep}
      customHandle
      overDrag="none"
      scrollableRef={scrollRef}
      // The middle of a tall row, held inside the group, could never reach a short row at either end.
      reorderTriggerOrigin="touch"
      dragActivationDelay={0}
      dragActivationFailOffset={Number.MAX_SAFE_INTEGER}
      enableActiveItemSnap={false}
      activeItemScale={1}
      inactiveItemOpacity={0.6}
      activationAnimationDuration={duration}
      dropAnimationDuration={duration}
      itemsLayoutTransitionMode="reorder"
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
    />
  );
}
