import { entitlementFrom } from '../../core/entitlement';
import type { Purchase } from '../../core/entitlement';
import type { Services } from '../../services/Services';
import type { EntitlementRecord } from '../persisted/schemas';
import type { Preferences } from '../preferences';
import type { Readable, Store } from '../store';
import type { Toasts } from '../toasts';

/** The cached entitlement and its lapse. */
export interface EntitlementStore {
  record: Readable<EntitlementRecord>;
  /** Adds to what is cached; nothing but the end of a month takes Pro away. */
  addPurchases(purchases: Purchase[]): void;
  check(): Promise<void>;
  checkIfExpired(): void;
  dismissLapse(): void;
}

export function createEntitlement(
  { billing, clock }: Services,
  record: Store<EntitlementRecord>,
  preferences: Preferences,
  toasts: Toasts,
): EntitlementStore {
  function addPurchases(purchases: Purchase[]): void {
    const cached = record.get();
    const next = entitlementFrom([cached, ...purchases], clock.now());
    const lapseUnseen = next.tier === 'free' && (cached.tier === 'pro' || cached.lapseUnseen);
    record.set({ ...next, lapseUnseen });
    preferences.followTier();
  }

  // The store is asked first: it may know of a renewal, or of a purchase that ended after a kill.
  async function check(): Promise<void> {
    const known = await billing.getEntitlement().catch(toasts.errorHandler('store'));
    addPurchases(known ? [known] : []);
  }

  return {
    record,
    addPurchases,
    check,
    checkIfExpired() {
      if (clock.now() >= (record.get().expiresAt ?? Infinity)) void check();
    },
    dismissLapse: () => record.set({ ...record.get(), lapseUnseen: false }),
  };
}
