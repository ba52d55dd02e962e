import { create } from 'zustand';

export interface SyncStatus {
  /** The device has no network, or the last attempt to reach the server failed. */
  offline: boolean;
  /** Offline for long enough to be worth a banner. */
  stayedOffline: boolean;
}

export const ONLINE: SyncStatus = { offline: false, stayedOffline: false };

export const useSyncStatus = create<SyncStatus>(() => ONLINE);
