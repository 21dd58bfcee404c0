import type { LiveActivityFactory } from 'expo-widgets';

import type { LiveClock, LiveContent } from './LiveClock';

// Going stale is the one redraw that an activity gets without the app; it is spent on the clock.
function staleDate({ change }: LiveContent): Date | undefined {
  return change ? new Date(change.at) : undefined;
}

export function createPhoneLiveClock(factory: LiveActivityFactory<LiveContent>): LiveClock {
  async function end(): Promise<void> {
    await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
  }

  return {
    onLockScreen: true,
    async start(content) {
      await end();
      try {
        const activity = factory.start(content, undefined, staleDate(content));
        return { activityId: activity.getId() };
      } catch (cause) {
        // iOS reveals that Live Activities are switched off only by refusing to start one.
        if (String(cause).includes('not supported')) return 'disabled';
        throw cause;
      }
    },
    async update(content) {
      const activities = factory.getInstances();
      await Promise.all(activities.map((activity) => activity.update(content, staleDate(content))));
    },
    end,
    status: async () => (factory.getInstances().length > 0 ? 'running' : 'expired'),
  };
}
