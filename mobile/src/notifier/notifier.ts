import type { AssignmentEvent } from '../sync/model';

/** Tells the user about assignments and their outcomes. None of it ever fails: the badge in the app is always there. */
export interface Notifier {
  /** Resolves to whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  /** Starts showing a notification for each event, where that is permitted. */
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onAssignmentEvent(listener: (event: AssignmentEvent) => void): () => void;
}

export interface Alert {
  /** A later alert with the same id replaces the earlier one. */
  id: string;
  text: string;
}

/** The system's own notifications. */
export interface Alerts {
  prepare(channelName: string): Promise<void>;
  ask(): Promise<boolean>;
  /** Does nothing without permission. */
  show(alert: Alert): Promise<void>;
  onOpen(listener: () => void): () => void;
}
