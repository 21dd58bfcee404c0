import { BAR, SPACE, TOUCH_MIN } from '../../theme';
import type { Shape, Size } from '../../ui/layout';
import { fitFigures } from '../../ui/MonoText';

/** What the rows below the countdowns take, gaps included. */
const TIME_STOP_ROW = 68;
const COVERAGE_ROW = 90;

/** The rows below give way before a card gets less height than this. */
const COMFORTABLE_CARD = 58;
const COMFORTABLE_GRID = 200;

/** From this width the short header has room for the live clock's chip. */
const CHIP_IN_STRIP_FROM = 640;

export const STRIP_HEIGHT = TOUCH_MIN + SPACE.sm;
export const WIDE_HEADER_HEIGHT = 72;
const CLOCK_CAPTION = 20;

export interface HomeLayout {
  shape: Shape;
  margin: number;
  clockSize: number;
  chipInHeader: boolean;
  grid: Size;
}

/** Shares the screen out, the countdowns first. */
export function layOutHome(shape: Shape, screen: Size, cards: number): HomeLayout {
  const margin = shape === 'short' ? SPACE.sm : SPACE.lg;
  const width = screen.width - 2 * margin;
  const layout = (clockSize: number, height: number): HomeLayout => ({
    shape,
    margin,
    clockSize,
    chipInHeader: shape !== 'short' || width >= CHIP_IN_STRIP_FROM,
    grid: { width, height },
  });

  if (shape === 'short') {
    return layout(
      Math.min(28, fitFigures(8, width * 0.34)),
      screen.height - STRIP_HEIGHT - SPACE.sm,
    );
  }
  if (shape === 'wide') {
    return layout(40, screen.height - WIDE_HEADER_HEIGHT - COVERAGE_ROW - SPACE.xs);
  }
  const clockSize = Math.min(54, fitFigures(8, width), Math.floor(screen.height * 0.06));
  const rest =
    screen.height - BAR.header - (clockSize + CLOCK_CAPTION + SPACE.xl) - TIME_STOP_ROW - SPACE.xs;
  const comfortable = Math.max(COMFORTABLE_GRID, cards * COMFORTABLE_CARD);
  return layout(clockSize, Math.max(rest - COVERAGE_ROW, Math.min(rest, comfortable)));
}
