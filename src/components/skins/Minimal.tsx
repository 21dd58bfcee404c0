import type { ReactElement } from 'react';

import { Digits, ProgressBar, Stage } from './parts';
import type { SkinProps } from './parts';

export function Minimal(props: SkinProps): ReactElement {
  return (
    <Stage progress={<ProgressBar {...props} />}>
      <Digits {...props} />
    </Stage>
  );
}
