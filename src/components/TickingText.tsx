import type { ReactElement } from 'react';

import { Figures } from '../ui/MonoText';
import { useTickingText } from '../hooks/useTicking';

interface Props {
  read(nowMs: number): string;
  size: number;
  color: string;
  testID?: string;
}

export function TickingFigures({ read, ...figures }: Props): ReactElement {
  const [text, ref] = useTickingText(read);
  return (
    <Figures ref={ref} {...figures}>
      {text}
    </Figures>
  );
}
