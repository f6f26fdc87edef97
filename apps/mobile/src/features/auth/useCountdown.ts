import { useEffect, useState } from 'react';

const TICK_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts against the clock, since timers stop while the user reads the code in another app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / TICK_MS));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setCurrentTime(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartTime(Date.now()) };
}
