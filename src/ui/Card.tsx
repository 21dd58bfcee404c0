import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { RADIUS, SPACE, usePalette } from '../theme';

interface Props extends ViewProps {
  /** No padding, for rows that take a press up to the edge. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: Props): ReactElement {
  const { card, hairline } = usePalette();
  const colors = { backgroundColor: card, borderColor: hairline };
  return <View style={[styles.card, !flush && styles.padded, colors, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, borderWidth: 1 },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
