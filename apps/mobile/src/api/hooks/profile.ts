import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { LocalFile } from '@/device/files';
import { MULTIPART_REQUEST_OPTIONS } from '@/device/multipart';

import {
  deleteProfilePhoto,
  updatePrivacy,
  uploadProfilePhoto,
  type Me,
  type PatchedPrivacyRequest,
} from '../generated';
import { refetchServerData } from '../queryClient';
import { setCurrentUser } from './me';

const PHOTO_MUTATION_KEY = ['profilePhoto'];

/** A null file removes the photo. `onProgress` receives values from 0 to 1. */
export function useSetProfilePhoto(
  onProgress: (progress: number) => void,
): UseMutationResult<Me, Error, LocalFile | null> {
  const { files } = useDeviceServices();

  const uploadPhoto = async (file: LocalFile): Promise<Me> => {
    onProgress(0);
    const { data } = await uploadProfilePhoto({
      body: { file: await files.createUploadPart(file) },
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
      ...MULTIPART_REQUEST_OPTIONS,
    });
    void files.deleteFile(file);
    return data;
  };

  return useMutation({
    mutationKey: PHOTO_MUTATION_KEY,
    mutationFn: async (file) => (file ? uploadPhoto(file) : (await deleteProfilePhoto()).data),
    onSuccess: (me) => {
      setCurrentUser(me);
      refetchServerData();
    },
  });
}

export function useIsSavingProfilePhoto(): boolean {
  return useIsMutating({ mutationKey: PHOTO_MUTATION_KEY }) > 0;
}

export async function savePrivacySettings(body: PatchedPrivacyRequest): Promise<void> {
  setCurrentUser((await updatePrivacy({ body })).data);
  refetchServerData();
}
