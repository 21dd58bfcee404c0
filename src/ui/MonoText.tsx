import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { MONO_ADVANCE, MONO_FONT } from '../theme';

/** A phone rounds each glyph to its pixels, and an exact fit could then wrap. */
const ROUNDING_ROOM = 3;

export interface MonoLook {
  size: number;
  color: string;
}

/** The largest size at which that many figures fit the width. */
export function fitFigures(characters: number, width: number): number {
  return Math.floor((width - ROUNDING_ROOM) / (characters * MONO_ADVANCE));
}

/**
 * Large figures are fitted to their box, so the system's text size does not apply. They take up
 * `size` in height: a shorter line would clip on iOS, so margins take back what is spare.
 */
export function monoProps({ size, color }: MonoLook): TextProps {
  const spare = Math.round(size * 0.1);
  const look = { color, fontSize: size, lineHeight: size + 2 * spare, marginVertical: -spare };
  return { allowFontScaling: false, style: [styles.figures, look] };
}

interface Props extends MonoLook {
  children: string;
  testID?: string;
}

export function MonoText({ size, color, ...rest }: Props): ReactElement {
  return <Text {...rest} {...monoProps({ size, color })} />;
}

const styles = StyleSheet.create({
  figures: { fontFamily: MONO_FONT, includeFontPadding: false },
});
