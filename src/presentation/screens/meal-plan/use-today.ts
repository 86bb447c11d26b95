import { getMillisecondsUntilMidnight, toLocalDate, type LocalDate } from '@domain/meal-plan/local-date';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getToday(): LocalDate {
  return toLocalDate(new Date());
}

function subscribeToDateChanges(onChange: () => void): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshDate(): void {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshDate, getMillisecondsUntilMidnight(new Date()));
    onChange();
  }

  refreshDate();
  // Timers pause in the background, where the date and the time zone can both change.
  const subscription = AppState.addEventListener('change', refreshDate);
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

/** The current local date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
