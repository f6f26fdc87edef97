import { create } from 'zustand';

/** The outbox uploads one photo at a time. `fraction` runs from 0 to 1. */
interface UploadProgress {
  photoId: string | null;
  fraction: number;
}

export const useUploadProgressStore = create<UploadProgress>(() => ({
  photoId: null,
  fraction: 0,
}));

/** Returns null unless one of `photos` is being uploaded. */
export function useUploadProgress(photos: readonly { id: string }[]): number | null {
  return useUploadProgressStore(({ photoId, fraction }) =>
    photos.some(({ id }) => id === photoId) ? fraction : null,
  );
}
