import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../icons';
import { usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import type { AppTextProps } from '../../ui/AppText';
import { MonoText } from '../../ui/MonoText';
import { noteHeight } from './cardLayout';
import type { CardLayout } from './cardLayout';

/** In a narrower card, in units of the note's size, the words give way to the icon and the time. */
const WORDS_FROM = 13;

const hasWords = ({ style, width, noteSize }: CardLayout): boolean =>
  style === 'stacked' && width >= WORDS_FROM * noteSize;

/** Fitted to the card like its figures, so the system's text size does not apply. */
function Note({ layout, ...text }: AppTextProps & { layout: CardLayout }): ReactElement {
  const style = { fontSize: layout.noteSize, lineHeight: noteHeight(layout.noteSize) };
  return (
    <AppText
      variant="note"
      tone="faint"
      allowFontScaling={false}
      numberOfLines={1}
      style={style}
      {...text}
    />
  );
}

interface HeadProps {
  id: string;
  layout: CardLayout;
  rings: boolean;
  status: string;
  justClosed: boolean;
}

/** The timeframe, and whether its next close will ring. */
export function CardHead({ id, layout, rings, status, justClosed }: HeadProps): ReactElement {
  const { accent, faint, text } = usePalette();
  return (
    <View style={[styles.pair, layout.style === 'stacked' && styles.apart]}>
      <MonoText size={layout.labelSize} color={text}>
        {id}
      </MonoText>
      <View style={styles.pair}>
        <AppIcon
          name={rings ? 'bell' : 'bellOff'}
          color={rings ? accent : faint}
          size={layout.noteSize + 1}
        />
        {hasWords(layout) && (
          <Note layout={layout} tone={justClosed ? 'text' : 'faint'}>
            {status}
          </Note>
        )}
      </View>
    </View>
  );
}

interface CloseProps {
  id: string;
  layout: CardLayout;
  caption: string;
  time: string;
  mark: string;
}

export function CloseTime({ id, layout, caption, time, mark }: CloseProps): ReactElement {
  return (
    <View style={styles.pair}>
      {hasWords(layout) && <Note layout={layout}>{caption}</Note>}
      <Note layout={layout} testID={`close-${id}`} variant="smallFigure" tone="soft">
        {time}
      </Note>
      {!!mark && <Note layout={layout}>{mark.trim()}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', columnGap: 5 },
  apart: { justifyContent: 'space-between' },
});
