import { SPACE, TYPE } from '../../theme';
import type { Size } from '../../ui/layout';

export const CARD_GAP = SPACE.sm;

/** A lower card could not hold its label over its close time. The grid scrolls instead. */
const LOWEST_CARD = 41;

const BORDER = 1;

/** The largest figures of so many characters that fit a box, in the chosen skin. */
export type Fit = (characters: number, box: Size) => number;

/** `stacked` has the label above the figures and the close time below; `inline` has both beside them. */
export type CardStyle = 'stacked' | 'inline';

export interface CardLayout extends Size {
  style: CardStyle;
  padding: { x: number; y: number };
  labelSize: number;
  noteSize: number;
  /** The room that is left to the skin. */
  box: Size;
}

export interface GridLayout {
  /** How many cards each row holds, and the layout of each of them. */
  rows: { count: number; card: CardLayout }[];
}

const clamp = (value: number, least: number, most: number): number =>
  Math.floor(Math.min(most, Math.max(least, value)));

export const noteHeight = (noteSize: number): number => Math.round(noteSize * 1.3);

/** `labelRoom` is the width of the narrowest card, so that all labels have one size. */
function layOutCard(style: CardStyle, { width, height }: Size, labelRoom: number): CardLayout {
  const stacked = style === 'stacked';
  const padding = { x: clamp(labelRoom / 24, 8, 20), y: clamp((height - 34) / 6, 1, 12) };
  const labelSize = stacked
    ? clamp(Math.min(height * 0.16, labelRoom * 0.13), 20, 46)
    : clamp(Math.min(height * 0.4, labelRoom * 0.1), 20, 56);
  const noteSize = clamp(labelSize * 0.42, TYPE.note, 18);
  const inner = {
    width: width - 2 * (padding.x + BORDER),
    height: height - 2 * (padding.y + BORDER),
  };
  const box = stacked
    ? { ...inner, height: inner.height - labelSize - noteHeight(noteSize) - 2 * SPACE.xs }
    : { ...inner, width: inner.width - Math.max(labelSize * 2.8, noteSize * 5.6) - SPACE.xs };
  return { style, width, height, padding, labelSize, noteSize, box };
}

function layOutRows(count: number, columns: number, style: CardStyle, area: Size): GridLayout {
  const rowCount = Math.ceil(count / columns);
  const share = (length: number, parts: number): number =>
    (length - (parts - 1) * CARD_GAP) / parts;
  const height = Math.max(LOWEST_CARD, share(area.height, rowCount));
  return {
    rows: Array.from({ length: rowCount }, (_, row) => {
      // The longest timeframes come last and have the most figures, so theirs is the short row.
      const inRow = Math.min(columns, count - row * columns);
      const size = { width: share(area.width, inRow), height };
      return { count: inRow, card: layOutCard(style, size, share(area.width, columns)) };
    }),
  };
}

/** The grid that makes the smallest figures largest. `characters` has each card's usual length. */
export function layOutGrid(characters: readonly number[], area: Size, fit: Fit): GridLayout {
  const styles: CardStyle[] = characters.length > 1 ? ['stacked', 'inline'] : ['stacked'];
  const options = characters.flatMap((_, place) =>
    styles.map((style) => {
      const grid = layOutRows(characters.length, place + 1, style, area);
      const sizes = grid.rows.map(({ count, card }, row) =>
        fit(characters[row * (place + 1) + count - 1] ?? 0, card.box),
      );
      const overflow = grid.rows.length * (LOWEST_CARD + CARD_GAP) - CARD_GAP - area.height;
      return { grid, score: Math.min(...sizes) - Math.max(0, overflow) };
    }),
  );
  return options.reduce((best, option) => (option.score > best.score ? option : best)).grid;
}
