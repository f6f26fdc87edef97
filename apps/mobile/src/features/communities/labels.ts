import type {
  BoardPostKind,
  Community,
  CommunityJoinPolicy,
  CommunityType,
  RankingEntry,
} from '@/api/generated';
import { formatCount, joinDetails } from '@/lib/text';

const TYPE_LABELS: Record<CommunityType, string> = {
  neighborhood: 'Neighborhood',
  university: 'University',
  club: 'Book club',
  other: 'Other',
};

export const JOIN_POLICY_LABELS: Record<CommunityJoinPolicy, string> = {
  open: 'Open',
  approval: 'By approval',
};

export const POST_KIND_LABELS: Record<BoardPostKind, string> = { seeking: 'Seeking', have: 'Have' };

function buildOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const TYPE_OPTIONS = buildOptions(TYPE_LABELS);
export const JOIN_POLICY_OPTIONS = buildOptions(JOIN_POLICY_LABELS);
export const POST_KIND_OPTIONS = buildOptions(POST_KIND_LABELS);

/** "Other" suits the form's choice, but says nothing beside a community's name. */
export function formatType({ type }: Community): string {
  return type === 'other' ? 'Community' : TYPE_LABELS[type];
}

export function formatMemberCount(community: Community): string {
  return formatCount(community.member_count, 'member');
}

export function formatActivity(entry: RankingEntry): string {
  return joinDetails([
    formatCount(entry.exchange_count, 'swap'),
    formatCount(entry.post_count, 'post'),
  ]);
}
