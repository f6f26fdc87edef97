import type { ErrorTexts } from './types';

export const communitiesErrorTexts = {
  membership_required: 'Only members of this community can do that.',
  posting_unavailable: "You can't post on this board right now.",
  membership_removed: "The admin removed you from this community, so you can't join again.",
  admin_required: "Only the community's admin can do that.",
} satisfies ErrorTexts;
