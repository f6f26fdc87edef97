import { StackActions } from '@react-navigation/native';

import type { Notification } from '@/api/generated';
import type { LocalNotification } from '@/device/localNotifications';
import { navigationRef } from '@/navigation/navigationRef';

interface SubjectRoute {
  name: 'Chat' | 'CommunityDetail' | 'Matches';
  params?: Record<string, string | undefined>;
}

export function buildLocalNotification(notification: Notification): LocalNotification {
  const subjectId = notification.subject_id ?? notification.subject_type;
  return {
    // A newer notification about the same subject replaces the older one.
    id: subjectId,
    channel: notification.category,
    title: notification.title,
    body: notification.body,
    data: { subjectType: notification.subject_type, subjectId },
  };
}

function getSubjectRoute({
  subjectType,
  subjectId,
}: LocalNotification['data']): SubjectRoute | null {
  switch (subjectType) {
    case 'conversation':
      return { name: 'Chat', params: { conversationId: subjectId } };
    case 'community':
      return { name: 'CommunityDetail', params: { communityId: subjectId } };
    case 'matches':
      return { name: 'Matches' };
    default:
      return null;
  }
}

function isCurrentRoute({ name, params }: SubjectRoute): boolean {
  const currentRoute = navigationRef.getCurrentRoute();
  return (
    currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params)
  );
}

/** Pushes a new screen, so that a draft on the current one is kept. */
export function openNotificationSubject(data: LocalNotification['data']): void {
  const route = getSubjectRoute(data);
  if (route !== null && !isCurrentRoute(route)) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
