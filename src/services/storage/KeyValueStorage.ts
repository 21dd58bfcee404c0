export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Called when another copy of the app, in another browser tab, has written a key. */
  onOutsideWrite?(listener: (key: string) => void): void;
}
