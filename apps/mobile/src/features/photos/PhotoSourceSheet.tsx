import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { showToast } from '@/components/toast';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { ImageSource, LocalFile } from '@/device/files';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

const SOURCE_NAMES: Record<ImageSource, string> = { camera: 'camera', gallery: 'photos' };

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  maxCount: number;
  onPick: (files: LocalFile[]) => void;
  title?: string;
  extraActions?: readonly SheetAction[];
}

export function PhotoSourceSheet({
  maxCount,
  onPick,
  title = 'Add a photo',
  extraActions = [],
  ...sheetProps
}: PhotoSourceSheetProps) {
  const { imagePicker, files, openSettings } = useDeviceServices();

  const acceptFiles = (pickedFiles: LocalFile[]) => {
    const smallFiles = pickedFiles.filter(({ size }) => size <= MAX_PHOTO_BYTES);
    // Some Android pickers ignore the selection limit.
    const acceptedFiles = smallFiles.slice(0, maxCount);
    pickedFiles
      .filter((file) => !acceptedFiles.includes(file))
      .forEach((file) => void files.deleteFile(file));
    if (smallFiles.length < pickedFiles.length) {
      showToast('A photo can be up to 15 MB.', { tone: 'danger' });
    }
    if (acceptedFiles.length > 0) {
      onPick(acceptedFiles);
    }
  };

  const pickPhotos = async (source: ImageSource) => {
    const result = await imagePicker
      .pickImages({ source, maxCount })
      // Copying the picked files fails on a full disk.
      .catch(() => ({ status: 'unavailable' }) as const);
    if (result.status === 'picked') {
      acceptFiles(result.files);
    } else if (result.status === 'denied') {
      showToast(`Shelfhop needs permission to use your ${SOURCE_NAMES[source]}.`, {
        tone: 'info',
        action: { label: 'Settings', onPress: () => void openSettings() },
      });
    } else if (result.status === 'unavailable') {
      showToast(`Couldn't open your ${SOURCE_NAMES[source]}.`, { tone: 'danger' });
    }
  };

  return (
    <ActionSheet
      {...sheetProps}
      title={title}
      actions={[
        { label: 'Take a photo', icon: Camera, onPress: () => void pickPhotos('camera') },
        { label: 'Choose from gallery', icon: Images, onPress: () => void pickPhotos('gallery') },
        ...extraActions,
      ]}
    />
  );
}
