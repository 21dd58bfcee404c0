import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  note?: string;
  /** Marks the children as one set of exclusive choices. */
  exclusive?: boolean;
  children: ReactNode;
}

export function Section({ label, note, exclusive, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="label" tone="faint">
        {label}
      </AppText>
      <View role={exclusive ? 'radiogroup' : 'group'} aria-label={label}>
        {children}
      </View>
      {!!note && (
        <AppText variant="note" tone="faint">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
});
