import { toCalendarDate } from '@yardbook/core/calendarDate';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The local calendar date, read again on each render and when the app returns to the foreground. */
export function useToday(): string {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => toCalendarDate(getNow()));
}
