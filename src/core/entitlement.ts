export const PRODUCT_IDS = ['monthly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Purchase {
  product: ProductId | null;
  expiresAt: number | null;
}

export interface Entitlement extends Purchase {
  tier: 'free' | 'pro';
  lastCheckedAt: number;
}

/** What a set of purchases is worth at `nowMs`. Lifetime outranks monthly. */
export function entitlementFrom(purchases: readonly Purchase[], nowMs: number): Entitlement {
  if (purchases.some(({ product }) => product === 'lifetime')) {
    return { tier: 'pro', product: 'lifetime', expiresAt: null, lastCheckedAt: nowMs };
  }
  const expiresAt = Math.max(...purchases.map((purchase) => purchase.expiresAt ?? -Infinity));
  return nowMs < expiresAt
    ? { tier: 'pro', product: 'monthly', expiresAt, lastCheckedAt: nowMs }
    : { tier: 'free', product: null, expiresAt: null, lastCheckedAt: nowMs };
}
