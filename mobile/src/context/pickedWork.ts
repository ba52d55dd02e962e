import type { EnergyChip } from '@hcs/core/planner/agenda';
import { create } from 'zustand';

interface PickedWork {
  /** What Choose tasks offers. */
  offeredIds: readonly string[] | null;
  /** The energy chip that was on, which Choose tasks offers as a total. */
  minutes: EnergyChip | null;
  /** What the Session screen is to start. With null it resumes the paused session. */
  startIds: readonly string[] | null;
}

/** Not route params: hundreds of ids do not fit an address, and a reload must resume a session, never start another. */
export const usePickedWork = create<PickedWork>(() => ({ offeredIds: null, minutes: null, startIds: null }));

export function pickToStart(tasks: readonly { task: { id: string } }[] | null): void {
  usePickedWork.setState({ startIds: tasks?.map(({ task }) => task.id) ?? null });
}
