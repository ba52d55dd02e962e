import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { Keyring } from '../api/keyring';
import { liveSockets } from '../api/liveSocket';
import { httpTransport } from '../api/transport';
import { useWording } from '../context/preferences';
import { showToast } from '../context/toasts';
import { LocalNotifier } from '../notifier/localNotifier';
import type { Notifier } from '../notifier/notifier';
import { alerts } from '../platform/alerts';
import { SERVER_ADDRESS } from '../platform/serverAddress';
import { vault } from '../platform/vault';
import type { Board } from '../storage/board';
import { reasonOfFailedWrite } from '../storage/failures';
import { SyncLoop } from './loop';
import { useSyncStatus } from './status';
import { Syncer } from './syncer';

export interface Sharing {
  loop: SyncLoop;
  notifier: Notifier;
}

function reportFault(error: unknown): void {
  if (reasonOfFailedWrite(error) !== 'storageFull') return console.error(error);
  showToast({ message: useWording.getState().t('household.deviceFull') });
}

function start(board: Board, address: string): Sharing {
  const notifier = new LocalNotifier(board, alerts, () => useWording.getState().t);
  const syncer = new Syncer(board, httpTransport(address), new Keyring(vault, board.newId), {
    onAssignmentEvent: (event) => notifier.raise(event),
    onRefusal: (code) => showToast({ message: useWording.getState().t(`serverProblem.${code}`) }),
  });
  const around = { openLive: liveSockets(address), status: useSyncStatus, onFault: reportFault };
  const loop = new SyncLoop(board, syncer, around);

  // Left on, the probe calls a third party. Our own calls tell whether our server can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let network: string | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    // It also reports every change of signal strength.
    if (network === `${isConnected} ${type}`) return;
    network = `${isConnected} ${type}`;
    loop.setConnected(isConnected !== false);
  });
  AppState.addEventListener('change', (state) => state === 'active' && loop.reconnect());
  return { loop, notifier };
}

const started = new WeakMap<Board, Sharing>();

/** Starts on first use, and runs for as long as the app does. Null in a build that has no server. */
export function sharingFor(board: Board): Sharing | null {
  if (SERVER_ADDRESS && !started.has(board)) started.set(board, start(board, SERVER_ADDRESS));
  return started.get(board) ?? null;
}
