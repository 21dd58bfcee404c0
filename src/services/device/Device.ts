export interface Device {
  isForeground(): boolean;
  /** Called when the app comes, goes or gets its focus back. */
  onPresenceChange(listener: () => void): void;
  /** IANA name. */
  timeZone(): string | null;
  /** The user's language codes, most wanted first. */
  languages(): string[];
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
  /** Null where there is no page. */
  page: { setTitle(title: string): void; setLanguage(code: string): void } | null;
}
