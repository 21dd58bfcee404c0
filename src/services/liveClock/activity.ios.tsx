import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  clipped,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LiveContent } from './LiveClock';

// The build turns this function into a string for the widget's own runtime, so it can reach
// nothing outside itself except SwiftUI's views and modifiers: no theme, no helpers.
function layout(content: LiveContent, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const bright = '#f0f3f8';
  const dim = '#a9b4c2';
  const accent = '#7c9cff';
  const menloAdvance = 0.602;
  const hundredHoursMs = 360000000;
  const origin =
    environment.isStale && content.change ? content.change.clockOrigin : content.clockOrigin;

  const figures = (size: number, color: string): ReturnType<typeof font>[] => [
    font({ family: 'Menlo-Bold', size }),
    foregroundStyle(color),
    // A named font would follow the user's text size, and the boxes below would not.
    dynamicTypeSize('large'),
  ];
  // A timer takes all the width that it is offered unless it is given one.
  const timerBox = (size: number, characters: number): ReturnType<typeof frame>[] => [
    multilineTextAlignment('trailing'),
    frame({ width: size * menloAdvance * characters, alignment: 'trailing' }),
  ];

  // There is no wall-clock text, so a stopwatch stands in. Started 100 hours before midnight it
  // reads 109:05:03, and the box cuts that to 09:05:03 or 05:03, zeros included.
  const clock = (size: number, characters: number): ReactElement => (
    <Text
      timerInterval={{ lower: new Date(origin - hundredHoursMs), upper: new Date(content.endsAt) }}
      countsDown={false}
      modifiers={[
        ...figures(size, bright),
        ...timerBox(size, 10),
        frame({ width: size * menloAdvance * characters, alignment: 'trailing' }),
        clipped(),
      ]}
    />
  );
  const islandCharacters = content.format === 'mmss' ? 5 : 8;

  const zone = (
    <Text modifiers={[font({ size: 12, weight: 'bold' }), foregroundStyle(accent)]}>
      {content.zoneLabel}
    </Text>
  );
  const closes = (
    <VStack alignment="trailing" spacing={3}>
      {content.closes.map((close) => (
        <HStack key={close.timeframeId + close.closeAt} spacing={6}>
          <Text modifiers={figures(12, dim)}>{close.timeframeId + ' ' + close.time}</Text>
          <Text
            timerInterval={{ lower: new Date(content.drawnAt), upper: new Date(close.closeAt) }}
            countsDown
            modifiers={[...figures(12, bright), ...timerBox(12, 8.5)]}
          />
        </HStack>
      ))}
    </VStack>
  );

  return {
    banner: (
      <HStack modifiers={[padding({ all: 14 }), activityBackgroundTint('#0e1219')]}>
        <VStack alignment="leading" spacing={4}>
          {zone}
          {clock(26, 8)}
        </VStack>
        <Spacer />
        {closes}
      </HStack>
    ),
    compactLeading: zone,
    compactTrailing: clock(13, islandCharacters),
    minimal: <Image systemName="clock" color={accent} />,
    expandedLeading: zone,
    expandedTrailing: clock(18, islandCharacters),
    expandedBottom: closes,
  };
}

export const clockActivity = createLiveActivity('CandleClock', layout);
