import type { Ref } from 'react';
import type { Text, View } from 'react-native';

import { useTick } from './useTick';

export type Percent = `${number}%`;

/** The value to draw now, and a ref for the element that shows it. */
export type Ticking<Value, Element> = [value: Value, ref: Ref<Element>];

/** Text that changes every second. A phone redraws it through React; useTicking.web.ts does not. */
export function useTickingText(read: (nowMs: number) => string): Ticking<string, Text> {
  return [useTick(read), null];
}

export function useTickingWidth(read: (nowMs: number) => Percent): Ticking<Percent, View> {
  return [useTick(read), null];
}
