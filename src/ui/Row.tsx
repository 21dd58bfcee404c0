import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../icons';
import type { IconName } from '../icons';
import { SPACE, usePalette } from '../theme';
import { AppText } from './AppText';
import type { Tone } from './AppText';

export interface RowProps {
  icon?: IconName;
  iconTone?: Tone;
  title: string;
  /** Grey lines under the title. Empty ones are left out. */
  lines?: (string | false | undefined)[];
  /** What stands at the end of the row. */
  children?: ReactNode;
}

export function Row({
  icon,
  iconTone = 'accent',
  title,
  lines = [],
  children,
}: RowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {icon && <AppIcon name={icon} color={palette[iconTone]} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant="note" tone="faint">
            {line}
          </AppText>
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
