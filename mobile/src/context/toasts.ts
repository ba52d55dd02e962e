import { create } from 'zustand';
import { reasonOfFailedWrite } from '../storage/failures';
import { useWording } from './preferences';

export interface Toast {
  message: string;
  action?: { label: string; run: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The screens and sheets that could show it. The last one, which is on top, does. */
  hosts: readonly string[];
}

export const useToasts = create<ToastState>(() => ({ toast: null, hosts: [] }));

export function showToast(toast: Toast | null): void {
  useToasts.setState({ toast });
}

export function reportFailedWrite(error: unknown): void {
  const reason = reasonOfFailedWrite(error);
  if (reason === 'unknown' || reason === 'invalid') console.error(error);
  showToast({ message: useWording.getState().t(`writeFailure.${reason}`) });
}
