import { useQuery } from '@tanstack/react-query';

import { getSignInOptionsOptions } from '../generated/@tanstack/react-query.gen';

/** Undefined while loading, and false if the server cannot be asked. */
export function useIsPhoneSignInAvailable(): boolean | undefined {
  const { data, isLoading } = useQuery(getSignInOptionsOptions());
  return isLoading ? undefined : (data?.is_phone_sign_in_available ?? false);
}
