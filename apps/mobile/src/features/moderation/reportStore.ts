import { create } from 'zustand';

import type { ReportTargetType } from '@/api/generated';

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

export const useReportStore = create<{ target: ReportTarget | null }>(() => ({ target: null }));

export function openReportSheet(target: ReportTarget): void {
  useReportStore.setState({ target });
}

export function closeReportSheet(): void {
  useReportStore.setState({ target: null });
}
