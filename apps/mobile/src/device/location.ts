import type { Coordinates } from '@/lib/geo';

export type PositionResult =
  { status: 'located'; position: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Requests the permission if needed. The position is already rounded to 0.01 degree. */
  getApproximatePosition(): Promise<PositionResult>;
}
