import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../theme';
import { centred, Digits, ProgressBar, Stage } from './parts';
import type { SkinProps } from './parts';

const CORNER_TO_CORNER = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function Glass(props: SkinProps): ReactElement {
  const { progressColor, width } = props;
  return (
    <Stage progress={<ProgressBar {...props} />}>
      <LinearGradient
        {...CORNER_TO_CORNER}
        colors={[`${progressColor}38`, `${progressColor}0d`, `${progressColor}26`]}
        style={[centred, styles.pane]}
      >
        <LinearGradient colors={['#ffffff1f', '#ffffff05']} style={styles.sheen} />
        <Digits {...props} width={width - SPACE.lg} />
      </LinearGradient>
    </Stage>
  );
}

const styles = StyleSheet.create({
  pane: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: '#ffffff33',
    overflow: 'hidden',
  },
  sheen: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
});
