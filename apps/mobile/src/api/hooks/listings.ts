import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListingDetail } from '../generated';
import { getListingOptions } from '../generated/@tanstack/react-query.gen';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

export function useListingDetail(itemId: string): UseQueryResult<ListingDetail> {
  return useQuery({ ...getListingOptions({ path: { item_id: itemId } }), ...useRefetchOnFocus() });
}
