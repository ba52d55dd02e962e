import { randomUUID } from 'node:crypto';
import { isTombstone, keyOf } from '@hcs/core/records/family';
import type { Change, RecordType } from '@hcs/core/records/model';
import { Device } from '../../backend/test/device';
import { startStandIn } from '../../backend/test/standIn';
import type { StandIn } from '../../backend/test/standIn';
import { ApiFailure } from '../src/api/failure';
import { Keyring } from '../src/api/keyring';
import type { Vault } from '../src/api/keyring';
import { httpTransport } from '../src/api/transport';
import type { Answer, Call, Transport } from '../src/api/transport';
import type { AssignmentEvent } from '../src/sync/model';
import { Syncer } from '../src/sync/syncer';
import { TestDevice } from './device';

export type Network = (call: Call, send: Transport) => Promise<Answer>;

export const PLAIN_NETWORK: Network = (call, send) => send(call);
export const NO_NETWORK: Network = () => Promise.reject(new ApiFailure('unreachable'));
export const LOSING_REPLIES: Network = (call, send) => send(call).then(() => NO_NETWORK(call, send));

/** Lets `network` have the uploads, and passes every other call. */
export const forUploads =
  (network: Network): Network =>
  (call, send) =>
    call.path === '/sync' ? network(call, send) : send(call);

export function byKey(changes: Change[]) {
  return Object.fromEntries(changes.filter((change) => !isTombstone(change)).map((c) => [keyOf(c), c]));
}

/** The app's real storage and sync, over real HTTP, through a network that the test controls. */
export class Member {
  syncer!: Syncer;
  network = PLAIN_NETWORK;
  readonly calls: Call[] = [];
  readonly events: AssignmentEvent[] = [];
  readonly refusals: string[] = [];
  readonly secrets = new Map<string, string>();
  readonly vault: Vault = {
    get: async (key) => this.secrets.get(key) ?? null,
    set: async (key, value) => void this.secrets.set(key, value),
    remove: async (key) => void this.secrets.delete(key),
  };

  constructor(
    public url: string,
    readonly device: TestDevice,
  ) {
    this.startSync();
  }

  static async open(url: string, at?: string) {
    return new Member(url, await TestDevice.open(at));
  }

  get board() {
    return this.device.board;
  }

  get docs() {
    return this.board.state.docs;
  }

  get id() {
    return this.docs.memberId;
  }

  get queued() {
    return this.device.database.prepare('SELECT count(*) FROM outbox').pluck().get() as number;
  }

  get uploads() {
    return this.calls.flatMap(({ path, body }) =>
      path === '/sync' ? [(body as { changes: Change[] }).changes] : [],
    );
  }

  /** Every stored row, tombstones included. */
  rows(type?: RecordType) {
    const bodies = this.device.database.prepare('SELECT body FROM records').pluck().all() as string[];
    return bodies.map((body) => JSON.parse(body) as Change).filter((row) => !type || row.type === type);
  }

  taskNamed(name: string) {
    return [...this.board.state.overview.tasks.values()].find(({ task }) => task.name === name)!;
  }

  /** Polls, and keeps going until nothing is owed. */
  async sync() {
    this.syncer.lookAgain();
    while (await this.syncer.round());
  }

  async restart() {
    await this.device.restart();
    this.startSync();
  }

  /** The same member's view of the server, past the app. */
  async onServer() {
    const direct = new Device(this.url, this.id);
    direct.token = await this.syncer.api.signIn();
    direct.householdId = this.docs.household?.id ?? '';
    return direct;
  }

  private startSync() {
    const transport: Transport = (call) => {
      this.calls.push(call);
      return this.network(call, httpTransport(this.url));
    };
    this.syncer = new Syncer(this.board, transport, new Keyring(this.vault, randomUUID), {
      onAssignmentEvent: (event) => this.events.push(event),
      onRefusal: (code) => this.refusals.push(code),
    });
  }
}

export async function syncAll(...members: Member[]) {
  for (const member of [...members, ...members]) await member.sync();
}

/** Ana, who has Plus, shares a kitchen with one weekly task, and Ben has joined. */
export async function sharedKitchen(url: string, at?: string) {
  const [ana, ben] = await Promise.all([Member.open(url, at), Member.open(url, at)]);
  await ana.device.setPlus(true);
  const roomId = await ana.device.addRoom();
  const taskId = await ana.device.addTask(roomId);
  await ana.syncer.create('Ana', [roomId]);
  await ana.sync();
  await ben.syncer.join(ana.docs.household!.code, 'Ben');
  await syncAll(ana, ben);
  return { ana, ben, roomId, taskId };
}

export function editTask({ board }: Member, taskId: string, fields: object) {
  return board.write((draft) => draft.put({ ...draft.board.tasks.get(taskId)!, ...fields }));
}

/** A server of its own for each test. */
export function serverForEachTest() {
  const server = {} as StandIn;
  beforeEach(async () => Object.assign(server, await startStandIn()));
  afterEach(() => server.close());
  return server;
}
