import type { ProductId, Purchase } from '../../core/entitlement';
import type { Edit } from '../../core/tier';
import type { TimeframeId } from '../../core/timeframes';
import { t } from '../../i18n';
import type { Product } from '../../services/billing/BillingService';
import type { Services } from '../../services/Services';
import type { Preferences } from '../preferences';
import { createStore } from '../store';
import type { Readable } from '../store';
import type { Toasts } from '../toasts';
import type { EntitlementStore } from './entitlement';

const STORE_TIMEOUT_MS = 15_000;

export interface Upgrade {
  isDemo: boolean;
  /** Set while the Upgrade screen is open, with the locked edit that led there. */
  sheet: Readable<{ lockedEdit?: Edit } | null>;
  products: Readable<Product[]>;
  waiting: Readable<boolean>;
  open(lockedEdit?: Edit): void;
  close(): void;
  loadProducts(): Promise<void>;
  buy(productId: ProductId): Promise<void>;
  restore(): Promise<void>;
  switchInstead(id: TimeframeId): void;
}

export function createUpgrade(
  { billing, clock }: Services,
  entitlement: EntitlementStore,
  preferences: Preferences,
  toasts: Toasts,
): Upgrade {
  const sheet = createStore<{ lockedEdit?: Edit } | null>(null);
  const products = createStore<Product[]>([]);
  const waiting = createStore(false);

  // The timeout ends the spinner, not the call: a late success still unlocks.
  async function withStoreTimeout(call: () => Promise<void>): Promise<void> {
    if (waiting.get()) return;
    waiting.set(true);
    let timedOut = false;
    const cancelTimeout = clock.setTimer(() => {
      timedOut = true;
      waiting.set(false);
      toasts.showError('storeTimeout');
    }, STORE_TIMEOUT_MS);
    await call().catch(toasts.errorHandler('store'));
    cancelTimeout();
    if (!timedOut) waiting.set(false);
  }

  function unlock(purchases: Purchase[]): void {
    entitlement.addPurchases(purchases);
    const lockedEdit = sheet.get()?.lockedEdit;
    if (lockedEdit) preferences.apply(lockedEdit);
    sheet.set(null);
    toasts.show(t('upgrade.unlocked'));
  }

  const loadProducts = (): Promise<void> =>
    withStoreTimeout(async () => products.set(await billing.getProducts()));

  return {
    isDemo: billing.isDemo,
    sheet,
    products,
    waiting,
    open(lockedEdit) {
      sheet.set({ lockedEdit });
      if (products.get().length === 0) void loadProducts();
    },
    close: () => sheet.set(null),
    loadProducts,
    buy: (productId) =>
      withStoreTimeout(async () => {
        const purchase = await billing.purchase(productId);
        if (purchase !== 'cancelled') unlock([purchase]);
      }),
    restore: () =>
      withStoreTimeout(async () => {
        const purchases = await billing.restore();
        if (purchases.length > 0) unlock(purchases);
        else toasts.show(t('upgrade.nothingToRestore'));
      }),
    switchInstead(id) {
      preferences.switchTo(id);
      sheet.set(null);
    },
  };
}
