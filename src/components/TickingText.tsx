import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useTickingText } from '../hooks/useTicking';
import { monoProps } from '../ui/MonoText';
import type { MonoLook } from '../ui/MonoText';

interface Props extends MonoLook {
  read(nowMs: number): string;
  testID?: string;
}

/** On a phone this is drawn every second, so nothing stands between it and the native text. */
export function TickingText({ read, testID, ...look }: Props): ReactElement {
  const [text, ref] = useTickingText(read);
  return (
    <Text ref={ref} testID={testID} {...monoProps(look)}>
      {text}
    </Text>
  );
}
