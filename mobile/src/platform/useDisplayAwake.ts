import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on for as long as the component is mounted. */
export function useDisplayAwake(): void {
  // Android rejects the release if the activity has already gone, which has ended the lock anyway.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
