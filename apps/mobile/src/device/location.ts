export interface Position {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  | { status: 'located'; position: Position }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationService {
  /** Requests the permission if needed. The position is already rounded to 0.01 degree. */
  getApproximatePosition(): Promise<PositionResult>;
}

export function roundPosition({ latitude, longitude }: Position): Position {
  return {
    latitude: Math.round(latitude * 100) / 100,
    longitude: Math.round(longitude * 100) / 100,
  };
}
