import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../icons';
import type { GlyphName } from '../icons';
import { SPACE, usePalette } from '../theme';
import { Words } from './AppText';

interface Props {
  glyph: GlyphName;
  title: string;
  lines: (string | undefined)[];
  children?: ReactNode;
}

/** A space with nothing else in it: a mark, what happened, and what to do. */
export function Blank({ glyph, title, lines, children }: Props): ReactElement {
  const { accent } = usePalette();
  return (
    <View style={styles.blank}>
      <Glyph name={glyph} color={accent} size={36} />
      <Words look="mark" role="heading" style={styles.centred}>
        {title}
      </Words>
      {lines.filter(Boolean).map((line) => (
        <Words key={line} tone="soft" style={styles.centred}>
          {line}
        </Words>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  centred: { textAlign: 'center' },
});
