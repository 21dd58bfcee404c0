const AUDIBLE_LOCK = 'candle-close.audible';

/** Longer than any tab may be late with the same alert. */
const CLAIM_MS = 5000;

/** Tells the other tabs, for as long as this one lives, that it may play sound. */
export function announceAudible(): void {
  void navigator.locks?.request(AUDIBLE_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
}

/** True in exactly one open tab for a key. A tab that may not play yields to one that may. */
export async function claimRing(key: string, audible: boolean): Promise<boolean> {
  // A page served over plain HTTP has no locks, and so no way to ask the other tabs.
  if (!navigator.locks) return true;
  if (!audible) {
    const { held = [] } = await navigator.locks.query();
    if (held.some((lock) => lock.name === AUDIBLE_LOCK)) return false;
  }
  return new Promise((answer) => {
    void navigator.locks.request(`candle-close.ring.${key}`, { ifAvailable: true }, (lock) => {
      answer(lock !== null);
      return lock && new Promise((release) => setTimeout(release, CLAIM_MS));
    });
  });
}
