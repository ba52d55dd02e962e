import { charged } from './checkout';
import { FAMILY_SEATS, NEW_STORE, ORGANISER, seatsTaken, withAccount } from './state';
import type {
  AccountId,
  AccountSwitch,
  Checkout,
  Membership,
  Purchase,
  StoreState,
  StoreSwitch,
} from './state';
import { aged, givesAccess, settled } from './time';

export type PurchaseAction = 'cancel' | 'resume' | 'expire' | 'refund';

/** What people do in a store's own screens, and what happens to a store. */
export type StoreCommand =
  | { type: 'signIn'; account: AccountId }
  | { type: 'setMembership'; account: AccountId; membership: Membership }
  | { type: 'switchAccount'; account: AccountId; name: AccountSwitch; on: boolean }
  | { type: 'switchStore'; name: StoreSwitch; on: boolean }
  | { type: 'setCheckout'; checkout: Checkout }
  | { type: PurchaseAction; purchaseId: string }
  | { type: 'approve' | 'decline'; account: AccountId }
  | { type: 'skip'; span: number }
  | { type: 'startOver' };

export function canSetMembership(state: StoreState, account: AccountId, membership: Membership): boolean {
  if (account === ORGANISER) return membership === 'member';
  const needsSeat = state.accounts[account].membership === 'outside' && membership !== 'outside';
  return !needsSeat || seatsTaken(state) < FAMILY_SEATS;
}

export function actionsFor(purchase: Purchase, now: number): PurchaseAction[] {
  if (!givesAccess(purchase, now)) return purchase.renews ? ['cancel'] : [];
  if (purchase.periodEnd === null) return ['refund'];
  return [purchase.renews ? 'cancel' : 'resume', 'expire', 'refund'];
}

function afterAction(purchase: Purchase, action: PurchaseAction, now: number): Purchase {
  if (!actionsFor(purchase, now).includes(action)) return purchase;
  const stopped = { ...purchase, renews: false, retrying: false };
  switch (action) {
    case 'cancel':
      return stopped;
    case 'resume':
      return { ...purchase, renews: true };
    case 'expire':
      return { ...stopped, periodEnd: now };
    case 'refund':
      return { ...stopped, refundedAt: now };
  }
}

function applied(state: StoreState, command: StoreCommand, now: number): StoreState {
  switch (command.type) {
    case 'signIn':
      return { ...state, signedIn: command.account };
    case 'setMembership': {
      const { account, membership } = command;
      return canSetMembership(state, account, membership)
        ? withAccount(state, account, { membership })
        : state;
    }
    case 'switchAccount':
      return withAccount(state, command.account, { [command.name]: command.on });
    case 'switchStore':
      return { ...state, [command.name]: command.on };
    case 'setCheckout':
      return { ...state, checkout: command.checkout };
    case 'cancel':
    case 'resume':
    case 'expire':
    case 'refund':
      return {
        ...state,
        purchases: state.purchases.map((purchase) =>
          purchase.id === command.purchaseId ? afterAction(purchase, command.type, now) : purchase,
        ),
      };
    case 'approve':
    case 'decline': {
      const request = state.requests.find(({ account }) => account === command.account);
      const answered = { ...state, requests: state.requests.filter((other) => other !== request) };
      return request && command.type === 'approve'
        ? charged(answered, request.account, request.productId, now)
        : answered;
    }
    case 'skip':
      return aged(state, command.span);
    case 'startOver':
      return NEW_STORE;
  }
}

/** A command that does not apply, such as a seventh seat or a second refund, changes nothing. */
export function afterCommand(state: StoreState, command: StoreCommand, now: number): StoreState {
  return settled(applied(settled(state, now), command, now), now);
}
