import type { ReactElement } from 'react';

import { MonoText } from '../ui/MonoText';
import { useTickingText } from '../hooks/useTicking';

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
