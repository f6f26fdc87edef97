import { useQuery } from '@tanstack/react-query';

import { getSignInOptionsOptions } from '../generated/@tanstack/react-query.gen';

export function useIsPhoneSignInAvailable(): boolean {
  return useQuery(getSignInOptionsOptions()).data?.is_phone_sign_in_available ?? false;
}
