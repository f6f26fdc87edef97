import { useIsFocused } from '@react-navigation/native';

/**
 * Query options for data that other users change: it is fetched each time its screen gains focus,
 * and not while the screen is covered.
 */
export function useRefetchOnFocus(): { subscribed: boolean; staleTime: number } {
  return { subscribed: useIsFocused(), staleTime: 0 };
}
