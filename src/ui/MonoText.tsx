import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MONO_ADVANCE, MONO_FONT } from '../theme';

/** A phone rounds each glyph to its pixels, and an exact fit could then wrap. */
const ROUNDING_ROOM = 3;

interface Props {
  children: string;
  size: number;
  color: string;
  testID?: string;
  ref?: Ref<Text>;
}

/** The largest size, up to `maxSize`, at which that many figures fit the width. */
export function fitFigures(characters: number, width: number, maxSize: number): number {
  return Math.min(maxSize, Math.floor((width - ROUNDING_ROOM) / (characters * MONO_ADVANCE)));
}

/** Large figures. They are fitted to their box, so the system's text size does not apply. */
export function MonoText({ children, size, color, ...rest }: Props): ReactElement {
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[styles.figures, { color, fontSize: size, lineHeight: Math.round(size * 1.2) }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { fontFamily: MONO_FONT, includeFontPadding: false },
});
