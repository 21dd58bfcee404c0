import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../icons';
import type { GlyphName } from '../icons';
import { SPACE, usePalette } from '../theme';
import { Words } from './AppText';
import type { Tone } from './AppText';

export interface RowProps {
  glyph?: GlyphName;
  glyphTone?: Tone;
  title: string;
  /** Grey lines under the title. Empty ones are left out. */
  lines?: (string | false | undefined)[];
  /** What stands at the end of the row. */
  children?: ReactNode;
}

export function Row({
  glyph,
  glyphTone = 'accent',
  title,
  lines = [],
  children,
}: RowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {glyph && <Glyph name={glyph} color={palette[glyphTone]} />}
      <View style={styles.words}>
        <Words look="strong">{title}</Words>
        {lines.filter(Boolean).map((line, index) => (
          <Words key={index} look="note" tone="faint">
            {line}
          </Words>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
});
