import type { NearbyCount } from '@/api/generated';
import { formatCount, formatNumber } from '@/lib/text';

export function formatNearbyCount({ count, is_capped }: NearbyCount): string {
  const books = is_capped ? `${formatNumber(count)}+ books` : formatCount(count, 'book');
  return `${books} near you`;
}
