import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../icons';
import { SPACE, usePalette } from '../theme';
import { PressableBase } from './PressableBase';
import { Row } from './Row';
import type { RowProps } from './Row';

interface Props extends RowProps {
  onPress(): void;
  testID?: string;
}

/** A row that leads somewhere. It ends in a chevron unless it is given something else. */
export function LinkRow({ onPress, testID, children, ...row }: Props): ReactElement {
  const { faint } = usePalette();
  return (
    <PressableBase testID={testID} onPress={onPress} style={styles.link}>
      <Row {...row}>{children || <AppIcon name="right" color={faint} size={16} />}</Row>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
