import type { ReactElement } from 'react';

import { useTickingText } from '../hooks/useTicking';
import { MonoText } from '../ui/MonoText';

interface Props {
  read(nowMs: number): string;
  size: number;
  color: string;
  testID?: string;
}

export function TickingText({ read, ...figures }: Props): ReactElement {
  const [text, ref] = useTickingText(read);
  return (
    <MonoText ref={ref} {...figures}>
      {text}
    </MonoText>
  );
}
