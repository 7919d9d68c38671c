import moment from 'moment';
import {useCallback, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {CalendarDate} from '../../models/calendar-date';
import type {Clock, Unsubscribe} from '../../services/dependencies';
import {useDependencies} from '../app-context';

/** Bounds how long a change of the wall clock or the time zone goes unnoticed. */
const MAX_CHECK_INTERVAL_MS = 60 * 60 * 1000;

function subscribeToDateChange(
  clock: Clock,
  listener: () => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function checkDate(): void {
    cancelTimer?.();
    const nowMs = clock.getTimeMs();
    const midnightMs = moment(nowMs).endOf('day').valueOf() + 1;
    cancelTimer = clock.startTimer(
      checkDate,
      Math.min(midnightMs - nowMs, MAX_CHECK_INTERVAL_MS),
    );
    listener();
  }

  checkDate();
  // Timers do not run while the app is in the background.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    cancelTimer?.();
    subscription.remove();
  };
}

/** The device's local date. The caller renders again when it changes. */
export function useToday(): CalendarDate {
  const {clock} = useDependencies();
  return useSyncExternalStore(
    useCallback(listener => subscribeToDateChange(clock, listener), [clock]),
    () => moment(clock.getTimeMs()).format('YYYY-MM-DD'),
  );
}
