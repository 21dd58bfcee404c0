import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SKIN_DESIGNS } from '../../components/skins';
import { formatRemaining } from '../../core/format';
import type { TimeframeConfig } from '../../core/timeframes';
import { useCharacters } from '../../hooks/useCandle';
import { useSetting } from '../../hooks/usePreferences';
import type { Size } from '../../ui/layout';
import { CARD_GAP, layOutGrid } from './cardLayout';
import type { CardLayout } from './cardLayout';
import { CountdownCard } from './CountdownCard';

/** Its cards share one size of figures: the largest that fits the longest reading among them now. */
function GridRow({
  timeframes,
  card,
}: {
  timeframes: TimeframeConfig[];
  card: CardLayout;
}): ReactElement {
  const skin = useSetting('skin');
  const characters = useCharacters(...timeframes.map((row) => row.periodSec));
  const size = Math.floor(SKIN_DESIGNS[skin].fit(characters, card.box));
  return (
    <View style={styles.row}>
      {timeframes.map((config) => (
        <CountdownCard key={config.id} config={config} skin={skin} layout={card} size={size} />
      ))}
    </View>
  );
}

export function CountdownGrid({
  timeframes,
  area,
}: {
  timeframes: TimeframeConfig[];
  area: Size;
}): ReactElement {
  // A second after its close, as 1H has its seven characters for that one second alone.
  const characters = timeframes.map((row) => formatRemaining(row.periodSec - 1).length);
  const { rows } = layOutGrid(characters, area, SKIN_DESIGNS[useSetting('skin')].fit);
  const columns = rows[0]?.count ?? 0;
  return (
    <View style={styles.grid}>
      {rows.map(({ count, card }, row) => (
        <GridRow
          key={row}
          timeframes={timeframes.slice(row * columns, row * columns + count)}
          card={card}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
});
