/** Returns whether it used the key. */
export type KeyHandler = (key: string) => boolean;

/** Props that give a view keyboard handling. Phones reach the same controls by touch. */
export function keyProps(_onKey: KeyHandler): object {
  return {};
}
