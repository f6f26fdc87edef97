import { useCompactWindow } from '@/components/useCompactWindow';

export function useMutualCoverWidth(): number {
  return useCompactWindow().isNarrow ? 84 : 100;
}
