import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { MONO_FONT, TYPE, usePalette } from '../theme';

export type Tone = 'text' | 'soft' | 'faint' | 'accent' | 'good' | 'bad';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  tone?: Tone;
}

/** All text but the large figures. Words are in the system sans, figures in the monospace. */
export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  heading: { fontSize: TYPE.heading, fontWeight: '800', letterSpacing: -0.4 },
  mark: { fontSize: TYPE.mark, fontWeight: '800' },
  strong: { fontSize: TYPE.body, fontWeight: '700' },
  body: { fontSize: TYPE.body, lineHeight: 20 },
  small: { fontSize: TYPE.small, lineHeight: 18 },
  note: { fontSize: TYPE.note, lineHeight: 16 },
  label: {
    fontSize: TYPE.label,
    fontWeight: '800',
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  figure: { fontSize: TYPE.lead, fontFamily: MONO_FONT },
  smallFigure: { fontSize: TYPE.note, lineHeight: 16, fontFamily: MONO_FONT },
});
