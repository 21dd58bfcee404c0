import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';
import { Words } from './AppText';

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
      <Words look="label" tone="faint">
        {label}
      </Words>
      <View role={exclusive ? 'radiogroup' : 'group'} aria-label={label}>
        {children}
      </View>
      {!!note && (
        <Words look="note" tone="faint">
          {note}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
});
