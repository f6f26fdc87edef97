import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  updateNotificationPreferences,
  type NotificationPreferences,
  type PatchedNotificationPreferencesRequest,
} from '../generated';
import {
  getNotificationPreferencesOptions,
  getNotificationPreferencesQueryKey,
} from '../generated/@tanstack/react-query.gen';
import { queryClient } from '../queryClient';

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  return useQuery(getNotificationPreferencesOptions());
}

export async function saveNotificationPreferences(
  body: PatchedNotificationPreferencesRequest,
): Promise<void> {
  const { data } = await updateNotificationPreferences({ body });
  queryClient.setQueryData(getNotificationPreferencesQueryKey(), data);
}
