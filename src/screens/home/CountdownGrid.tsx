import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FACE_INSET } from '../../components/skins/CountdownFace';
import type { TimeframeConfig } from '../../core/timeframes';
import { SPACE } from '../../theme';
import { fitFigures } from '../../ui/MonoText';
import { CountdownCard } from './CountdownCard';

const ROOMY_FROM = 700;
const LONGEST_READING = '24:00:00'.length;

/** The tallest figures that leave room for this many rows of cards. */
const MAX_SIZE_BY_ROWS = [160, 64, 40, 32];

/** Keeps the figures above the tab bar on a phone held sideways. */
const HEIGHT_SHARE = 0.19;

function columnsFor(count: number, width: number): number {
  if (width < ROOMY_FROM) return count <= 3 ? 1 : 2;
  return count <= 3 ? count : Math.ceil(count / 2);
}

export function CountdownGrid({
  timeframes,
  width,
}: {
  timeframes: TimeframeConfig[];
  width: number;
}): ReactElement {
  const { height } = useWindowDimensions();
  const columns = columnsFor(timeframes.length, width);
  const rows = Array.from({ length: Math.ceil(timeframes.length / columns) }, (_, row) =>
    timeframes.slice(row * columns, (row + 1) * columns),
  );
  const cardWidth = (inRow: number): number => (width - (inRow - 1) * SPACE.sm) / inRow;
  const solo = timeframes.length === 1;
  const tallest = Math.min(MAX_SIZE_BY_ROWS[rows.length - 1] ?? 0, height * HEIGHT_SHARE);
  // Neighbours share one size, that of the longest reading in the narrowest card.
  const maxSize = solo
    ? tallest
    : fitFigures(LONGEST_READING, cardWidth(columns) - FACE_INSET, tallest);

  return (
    <View style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((config) => (
            <View key={config.id} style={styles.cell}>
              <CountdownCard
                config={config}
                width={cardWidth(row.length)}
                maxSize={maxSize}
                solo={solo}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACE.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACE.sm },
  cell: { flex: 1 },
});
