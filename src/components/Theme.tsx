import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { useSetting } from '../hooks/usePreferences';
import { makePalette, PaletteContext } from '../theme';

interface Props {
  /** A countdown's face is dark in both themes, because yellow cannot be read on white. */
  face?: boolean;
  children: ReactNode;
}

export function Theme({ face = false, children }: Props): ReactElement {
  const dark = useSetting('darkBg') || face;
  const accent = useSetting('accentColor');
  const palette = useMemo(() => makePalette(dark, accent), [dark, accent]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
