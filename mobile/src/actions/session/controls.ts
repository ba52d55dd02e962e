import type { SessionView } from '@hcs/core/session/model';
import { safetyBeforeDone, safetyBeforeLeaving, safetyBeforeSkip } from '@hcs/core/session/prompts';
import type { OpenSafety } from '@hcs/core/session/prompts';
import type { Work } from '@hcs/core/session/work';
import { createStore } from 'zustand/vanilla';
import type { SessionRunner } from './runner';

/** Longer than a double tap, even with wet hands, and shorter than reading the next task's name. */
const SETTLE_MS = 500;

export interface SafetyQuestion {
  intent: 'done' | 'skip' | 'finish' | 'close';
  open: readonly OpenSafety[];
  proceed: () => void;
}

export interface ControlState {
  question: SafetyQuestion | null;
  /** Something new has just appeared under the finger, so the second half of a double tap must not reach it. */
  settling: boolean;
}

/** What the buttons of a session do. Focus Mode and the checklist share these, and so share their safety prompts. */
export class SessionControls {
  readonly store = createStore<ControlState>(() => ({ question: null, settling: false }));
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly runner: SessionRunner,
    private readonly newId: () => string,
  ) {
    // Done appears where "Got it" was.
    this.settle();
    // A housemate's change can also put another task under the finger.
    runner.store.subscribe((now, before) => {
      if (now.session.queue.length < before.session.queue.length) this.settle(null);
    });
  }

  toggle(taskId: string, stepId: string): void {
    const work = this.runner.findWork(taskId);
    if (work) this.runner.move({ kind: 'toggle', work, stepId });
  }

  done(work: Work): void {
    const proceed = (): void => void this.runner.move({ kind: 'done', work, completionId: this.newId() });
    this.once(() =>
      this.ask({ intent: 'done', open: safetyBeforeDone(this.runner.state.session, work), proceed }),
    );
  }

  skip(work: Work): void {
    const proceed = (): void => void this.runner.move({ kind: 'skip', taskId: work.planned.task.id });
    this.once(() =>
      this.ask({ intent: 'skip', open: safetyBeforeSkip(this.runner.state.session, work), proceed }),
    );
  }

  finish(): void {
    this.once(() =>
      this.ask({ intent: 'finish', open: this.leftOpen(), proceed: () => this.runner.finish() }),
    );
  }

  /** Returns whether the screen must stay for a prompt. `proceed` then closes it. */
  holdsBackClosing(proceed: () => void): boolean {
    const open = this.leftOpen();
    if (open.length > 0) this.settle({ intent: 'close', open, proceed });
    return open.length > 0;
  }

  answer(goAhead: boolean): void {
    const { question } = this.store.getState();
    this.once(() => {
      this.store.setState({ question: null });
      if (goAhead) question?.proceed();
    });
  }

  undo(taskId: string): void {
    this.once(() => this.runner.move({ kind: 'undo', taskId }));
  }

  returnToSkipped(): void {
    this.once(() => this.runner.move({ kind: 'returnToSkipped' }));
  }

  changeView(view: SessionView): void {
    this.runner.move({ kind: 'view', view });
  }

  dismissNotes(): void {
    this.once(() => this.runner.move({ kind: 'dismiss' }));
  }

  private leftOpen(): OpenSafety[] {
    const { session, ending } = this.runner.state;
    return ending ? [] : safetyBeforeLeaving(session, this.runner.findWork);
  }

  private ask(question: SafetyQuestion): void {
    if (question.open.length > 0) this.store.setState({ question });
    else question.proceed();
  }

  private once(action: () => void): void {
    if (this.store.getState().settling) return;
    this.settle();
    action();
  }

  private settle(question = this.store.getState().question): void {
    clearTimeout(this.timer);
    this.store.setState({ settling: true, question });
    this.timer = setTimeout(() => this.store.setState({ settling: false }), SETTLE_MS);
  }
}
