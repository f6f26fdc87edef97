import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorText } from '@/api/errorText';
import { useSetProfilePhoto } from '@/api/hooks/profile';
import { showToast } from '@/components/toast';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { LocalFile } from '@/device/files';

interface ProfilePhoto {
  isSaving: boolean;
  /** From 0 to 1. */
  progress: number;
  errorText: string | undefined;
  /** A null file removes the photo. */
  savePhoto: (file: LocalFile | null) => void;
  retrySave: () => void;
}

/** Saves a photo at once. The file of a failed upload is kept for a retry until it is replaced. */
export function useProfilePhoto(): ProfilePhoto {
  const { files } = useDeviceServices();
  const [progress, setProgress] = useState(0);
  const { mutate, variables, error, isPending } = useSetProfilePhoto(setProgress);
  const failedFile = (error && variables) ?? null;

  const deleteFailedFile = () => {
    if (failedFile) {
      void files.deleteFile(failedFile);
    }
  };
  const handleUnmount = useEffectEvent(deleteFailedFile);
  useEffect(() => () => handleUnmount(), []);

  const sendPhoto = (file: LocalFile | null) =>
    mutate(file, { onSuccess: () => showToast(file ? 'Photo saved' : 'Photo removed') });

  return {
    isSaving: isPending,
    progress,
    errorText: error ? getErrorText(error) : undefined,
    savePhoto: (file) => {
      deleteFailedFile();
      sendPhoto(file);
    },
    retrySave: () => sendPhoto(failedFile),
  };
}
