// Keeping the entitlement true: asking the store, remembering its answer, and ending it on time.
import { parseStored } from '../journal/format';
import {
  BillingError,
  noEntitlement,
  type BillingTrouble,
  type Plan,
} from '../types/billing';
import { entitlementSchema, type Entitlement } from '../types/model';
import { Alarm } from '../utils/clock';
import { entitlementChanged } from './entitlement';
import type { Runtime, Thunk, Watcher } from './state';

/** In the device database, so that neither a backup nor a restore touches it. */
const ENTITLEMENT_KEY = 'entitlement';
/** How long to wait for the store before going by the last known entitlement. */
const PATIENCE_MS = 5000;
/** A timer of more than 24 days overflows and fires at once. */
const LONGEST_TIMER_MS = 86_400_000;

/** Numbers the questions to the store, so that a slow answer cannot undo a later one. */
const turns = new WeakMap<Runtime, { asked: number; answered: number }>();

function turnsOf(runtime: Runtime): { asked: number; answered: number } {
  const turn = turns.get(runtime) ?? { asked: 0, answered: 0 };
  turns.set(runtime, turn);
  return turn;
}

const timeLeft = ({ expiresAt }: Entitlement, now: number): number =>
  expiresAt ? Date.parse(expiresAt) - now : Infinity;

const adopt =
  (entitlement: Entitlement, question?: number): Thunk =>
  (dispatch, _getState, runtime) => {
    const turn = turnsOf(runtime);
    if (question !== undefined && question < turn.answered) return;
    turn.answered = question ?? ++turn.asked;
    dispatch(entitlementChanged(entitlement));
    // If this write fails, the next launch starts from the older answer and asks again.
    runtime.vault
      .device()
      .then(device =>
        device.setMany({ [ENTITLEMENT_KEY]: JSON.stringify(entitlement) }),
      )
      .catch(() => {});
  };

async function remembered({
  vault,
}: Runtime): Promise<Entitlement | undefined> {
  try {
    const stored = await (await vault.device()).getMany([ENTITLEMENT_KEY]);
    return parseStored(entitlementSchema, stored[ENTITLEMENT_KEY] ?? '');
  } catch {
    return undefined;
  }
}

/** Asks the store. Without an answer the last known entitlement holds until it expires. Never rejects. */
export const refreshEntitlement =
  (): Thunk<Promise<void>> => async (dispatch, getState, runtime) => {
    const { billing, clock } = runtime.services;
    const question = ++turnsOf(runtime).asked;
    const patience = new Alarm(clock);
    const answered = await new Promise<boolean>(done => {
      patience.set(PATIENCE_MS, () => done(false));
      billing.currentEntitlement().then(
        entitlement => {
          dispatch(adopt(entitlement, question));
          done(true);
        },
        () => done(false),
      );
    });
    patience.clear();
    if (answered) return;

    const stored = await remembered(runtime);
    const known =
      getState().entitlement ?? stored ?? noEntitlement(clock.now());
    const active = known.active && timeLeft(known, clock.now()) > 0;
    dispatch(entitlementChanged({ ...known, active }));
  };

/** `none`: the account holds no purchase to restore. */
export type BillingResult =
  'active' | 'none' | 'cancelled' | 'pending' | BillingTrouble;

export const troubleOf = (error: unknown): BillingTrouble =>
  error instanceof BillingError ? error.trouble : 'failed';

const transact =
  (
    ask: (
      billing: Runtime['services']['billing'],
    ) => Promise<Entitlement | 'cancelled' | 'pending'>,
  ): Thunk<Promise<BillingResult>> =>
  async (dispatch, _getState, { services }) => {
    const answer = await ask(services.billing).catch(troubleOf);
    if (typeof answer === 'string') return answer;
    dispatch(adopt(answer));
    return answer.active ? 'active' : 'none';
  };

export const buyPlan = (plan: Plan): Thunk<Promise<BillingResult>> =>
  transact(billing => billing.purchase(plan));

export const restorePurchases = (): Thunk<Promise<BillingResult>> =>
  transact(billing => billing.restore());

export const watchEntitlement: Watcher = (dispatch, getState, runtime) => {
  const { billing, clock, lifecycle } = runtime.services;
  const refresh = (): Promise<void> => dispatch(refreshEntitlement());
  const expiry = new Alarm(clock);
  const stops = [
    () => expiry.clear(),
    billing.listen(refresh),
    lifecycle.listen(phase => phase === 'active' && refresh()),
    runtime.watch(
      state => state.entitlement,
      entitlement => {
        if (!entitlement?.active) return expiry.clear();
        const left = timeLeft(entitlement, clock.now());
        expiry.set(Math.min(left, LONGEST_TIMER_MS), refresh);
      },
    ),
  ];

  // One that has run out waits for the store: it has usually been renewed, and a lapse resets the review scope.
  void remembered(runtime).then(stored => {
    if (stored && !getState().entitlement && timeLeft(stored, clock.now()) > 0)
      dispatch(entitlementChanged(stored));
  });
  void refresh();
  return () => stops.forEach(stop => stop());
};
