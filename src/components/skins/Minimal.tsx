import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Digits, ProgressBar, sizeFor, skinStyles } from './parts';
import type { SkinProps } from './parts';

export function Minimal({
  periodSec,
  color,
  trim,
  width,
  maxSize,
  testID,
}: SkinProps): ReactElement {
  const size = sizeFor(periodSec, width, maxSize);
  return (
    <View style={skinStyles.skin}>
      <View style={skinStyles.stage}>
        <Digits periodSec={periodSec} color={color} size={size} testID={testID} />
      </View>
      <ProgressBar periodSec={periodSec} trim={trim} />
    </View>
  );
}
