import { invalidateCommunity } from '@/api/hooks/communities';

import type { ServerEventListeners } from '../serverEvents';

export const communitiesListeners: ServerEventListeners = {
  'notification:new': ({ subject_type: subjectType, subject_id: subjectId }) => {
    if (subjectType === 'community' && subjectId) {
      void invalidateCommunity(subjectId);
    }
  },
};
