import type { UserSummary } from '@/api/generated';

/** "~2 km", or the city's name where either user chose their city by hand. */
export function formatProximity(user: Pick<UserSummary, 'distance_km' | 'city_name'>): string {
  return user.distance_km === null ? (user.city_name ?? '') : `~${user.distance_km} km`;
}

/** "4.9", or "New" for a user with no rating. */
export function formatRating(user: Pick<UserSummary, 'rating_avg'>): string {
  return user.rating_avg === null ? 'New' : user.rating_avg.toFixed(1);
}
