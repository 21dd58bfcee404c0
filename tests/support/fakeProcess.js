/** One run of the app, which the system can suspend or kill. */
export function createProcess(worldClock) {
  let held = null;
  let sleptMs = 0;

  const process = {
    alive: true,
    isRunning: () => process.alive && !held,
    run(job) {
      if (held) held.push(job);
      else if (process.alive) job();
    },
    suspend: () => void (held ??= []),
    resume() {
      const jobs = held ?? [];
      held = null;
      jobs.forEach(process.run);
    },
    /** The monotonic clock stands still while the phone sleeps. */
    sleep: (ms) => void (sleptMs += ms),
    clock: {
      now: worldClock.now,
      uptime: () => worldClock.uptime() - sleptMs,
      setTimer(callback, delayMs) {
        let cancelled = false;
        const cancel = worldClock.setTimer(
          () => process.run(() => cancelled || callback()),
          delayMs,
        );
        return () => {
          cancelled = true;
          cancel();
        };
      },
    },
  };
  return process;
}
