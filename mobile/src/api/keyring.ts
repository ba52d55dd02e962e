import { oneAtATime } from '@hcs/core/oneAtATime';

/** Secure storage. A read that fails must reject: null says that the value is truly absent. */
export interface Vault {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Credentials {
  secret: string;
  token?: string;
}

const RETIRED_KEY = 'members.retired';
const keyFor = (memberId: string): string => `member.${memberId}`;

/** Credentials are kept by member id, so that those of an erased install last until the server has deleted it too. */
export class Keyring {
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly vault: Vault,
    private readonly newId: () => string,
  ) {}

  /** A new secret is on disk before anyone can register with it. */
  credentialsOf(memberId: string): Promise<Credentials> {
    return this.inTurn(async () => {
      const saved = await this.vault.get(keyFor(memberId));
      if (saved) return JSON.parse(saved) as Credentials;
      const credentials = { secret: this.newId() + this.newId() };
      await this.save(memberId, credentials);
      return credentials;
    });
  }

  save(memberId: string, credentials: Credentials): Promise<void> {
    return this.vault.set(keyFor(memberId), JSON.stringify(credentials));
  }

  /** The members that the server has yet to delete. */
  async retired(): Promise<string[]> {
    return JSON.parse((await this.vault.get(RETIRED_KEY)) ?? '[]') as string[];
  }

  retire(memberId: string): Promise<void> {
    return this.changeRetired((ids) => [...new Set([...ids, memberId])]);
  }

  async discard(memberId: string): Promise<void> {
    await this.changeRetired((ids) => ids.filter((id) => id !== memberId));
    await this.vault.remove(keyFor(memberId));
  }

  private changeRetired(change: (ids: string[]) => string[]): Promise<void> {
    return this.inTurn(async () => this.vault.set(RETIRED_KEY, JSON.stringify(change(await this.retired()))));
  }
}
