import { create } from 'zustand';

const useOpenSheetStore = create(() => ({ openSheetCount: 0 }));

export function useHasOpenSheet(): boolean {
  return useOpenSheetStore((state) => state.openSheetCount > 0);
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  changeOpenSheetCount(1);
  return () => changeOpenSheetCount(-1);
}

function changeOpenSheetCount(delta: number): void {
  useOpenSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
}
