import { BLANK_FORM, formOf } from '@hcs/core/editor/form';
import { unionOfHazards } from '@hcs/core/records/merge';
import type { HazardId } from '@hcs/core/safety/hazards';
import { lockedStepsOf } from '@hcs/core/safety/lockedSteps';
import type { SafetyText } from '@hcs/core/safety/text';
import { clashesAmong, describeClash } from '@hcs/core/safety/warnings';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { createTask, saveTask } from '../../actions/taskEdits';
import type { OpenedTask } from '../../actions/taskEdits';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { useCramped } from '../../hooks/useCramped';
import { BelowTheFold } from '../layout/BelowTheFold';
import { PageTitle } from '../layout/PageTitle';
import { Screen } from '../layout/Screen';
import { TopBar } from '../layout/TopBar';
import { ReadOnlyNote } from '../planner/ReadOnlyNote';
import { LockedStepGroup } from '../safety/LockedStepGroup';
import { WarningCard } from '../safety/WarningCard';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { HazardChips } from './HazardChips';
import { HazardSheet } from './HazardSheet';
import { OwnSteps } from './OwnSteps';
import { SavedTaskActions } from './SavedTaskActions';
import { SuggestionBar } from './SuggestionBar';
import { TaskFields } from './TaskFields';
import { useHazardSuggestions } from './useHazardSuggestions';
import { useLeaveGuard } from './useLeaveGuard';
import { useTaskForm } from './useTaskForm';

interface Props {
  roomId: string;
  /** Null for a new task. Only its first value counts: later changes to the task are merged when saving. */
  initial: OpenedTask | null;
  text: SafetyText;
}

export function TaskEditor({ roomId, initial, text }: Props): ReactElement {
  const t = useT();
  const cramped = useCramped();
  const board = useBoard();
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const { run } = useAction();
  // A second tap can land after the write and before the screen has gone.
  const saved = useRef(false);
  const [opened, setOpened] = useState(initial);
  const [picking, setPicking] = useState<{ initial?: HazardId } | null>(null);
  const readOnly = useBoardState(({ overview }) => overview.access.readOnlyRoomIds.has(roomId));
  // A housemate may add a hazard while this is open, and it is locked here at once.
  const task = useBoardState(({ tasks }) => opened && (tasks.get(opened.task.id) ?? opened.task));

  const openedForm = opened ? formOf(opened.task, opened.steps) : BLANK_FORM;
  const state = useTaskForm(openedForm);
  const { form, change } = state;
  const { heldBack, stay, leave } = useLeaveGuard(state.edited);
  const hazards = unionOfHazards(task?.hazards ?? [], form.hazards);
  const suggestions = useHazardSuggestions({ ...form, hazards }, openedForm);
  const shown = { id: task?.id ?? '', name: form.name.trim() || t('editor.newTitle'), hazards };
  const title = t(opened ? 'editor.editTitle' : 'editor.newTitle');
  const { before, after } = lockedStepsOf(shown);

  const save = (): void => {
    const values = state.submit();
    if (!values || saved.current) return;
    void run(async () => {
      await (opened ? saveTask(board, opened, values) : createTask(board, roomId, values));
      saved.current = true;
      leave(CommonActions.goBack());
    });
  };
  const pick = (hazard?: HazardId): void => {
    Keyboard.dismiss();
    setPicking({ initial: hazard });
  };
  const leaveDeleted = (): void => {
    const under = navigation.getState()?.routes.at(-2);
    leave(StackActions.pop(under?.name === 'TaskDetail' ? 2 : 1));
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <TopBar
          title={cramped ? undefined : title}
          action={<Button kind="plain" label={t('common.save')} onPress={save} />}
        />
      }
      footer={
        suggestions.fresh.length > 0 && (
          <SuggestionBar
            hazards={suggestions.fresh}
            text={text}
            onChoose={pick}
            onDismiss={suggestions.dismiss}
          />
        )
      }
    >
      {cramped && <PageTitle title={title} />}
      {readOnly && <ReadOnlyNote />}
      <TaskFields state={state} roomId={roomId} task={opened?.task} />
      <BelowTheFold>
        <HazardChips
          hazards={hazards}
          saved={task?.hazards ?? []}
          text={text}
          onAdd={() => pick()}
          onRemove={(hazard) => change({ hazards: form.hazards.filter((other) => other !== hazard) })}
        />
        <WarningCard warnings={clashesAmong([shown]).map((clash) => describeClash(clash, text))} />
        <LockedStepGroup title={t('safety.before')} steps={before} text={text} />
        <OwnSteps state={state} scrollRef={scrollRef} />
        <LockedStepGroup title={t('safety.after')} steps={after} text={text} />
        {opened && task && (
          <SavedTaskActions
            task={task}
            steps={form.steps}
            onReset={(steps) => {
              setOpened({ ...opened, steps });
              change({ steps });
            }}
            onDeleted={leaveDeleted}
          />
        )}
      </BelowTheFold>
      {picking && (
        <HazardSheet
          present={hazards}
          likely={suggestions.findAll()}
          initial={picking.initial}
          text={text}
          onAdd={(hazard) => {
            change({ hazards: unionOfHazards(form.hazards, [hazard]) });
            setPicking(null);
          }}
          onClose={() => setPicking(null)}
        />
      )}
      {heldBack && (
        <ConfirmSheet
          destructive
          title={t('editor.discardTitle')}
          message={t('editor.discardMessage')}
          cancelLabel={t('editor.keepEditing')}
          confirmLabel={t('editor.discard')}
          onConfirm={() => leave(heldBack)}
          onClose={stay}
        />
      )}
    </Screen>
  );
}
