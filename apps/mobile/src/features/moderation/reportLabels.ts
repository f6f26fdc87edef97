import type { ReportReason, ReportTargetType } from '@/api/generated';

export const REPORT_TITLES: Record<ReportTargetType, string> = {
  user: 'Report reader',
  listing: 'Report listing',
  message: 'Report message',
  board_post: 'Report post',
  thread_post: 'Report post',
  community: 'Report community',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  harassment: 'Harassment or threats',
  inappropriate: 'Offensive or explicit content',
  scam: 'Scam or asking for money',
  unsafe: 'Unsafe behaviour at a meeting',
  other: 'Something else',
};
