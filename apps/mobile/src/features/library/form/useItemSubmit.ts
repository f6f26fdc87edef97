import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { showToast } from '@/components/toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { BookChoice } from '@/features/books/bookChoice';
import { resolveBookChoice } from '@/features/books/bookForm';
import { KIND_LABELS } from '@/features/books/labels';
import { generateUuid } from '@/lib/uuid';
import { showStorageErrorToast } from '@/outbox/showStorageErrorToast';
import { useNotificationPermissionPrompt } from '@/push/useNotificationPermissionPrompt';

import { confirmItemDeletion } from '../confirmItemDeletion';
import { isDuplicateItem, saveLibraryItem } from '../libraryActions';
import type { LocalItem } from '../localItems';
import type { ItemFormValues } from './itemForm';

interface ItemSubmitOptions {
  form: UseFormReturn<ItemFormValues>;
  item: LocalItem | undefined;
  sourceBook: BookChoice | undefined;
}

/** The two ways in which the form ends with a write. */
export function useItemSubmit({ form, item, sourceBook }: ItemSubmitOptions): {
  saveItem: () => void;
  deleteItem: () => void;
} {
  const navigation = useNavigation();
  const { files } = useDeviceServices();
  const promptForNotifications = useNotificationPermissionPrompt();
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  // One id for the form's lifetime, so that a second tap cannot add a second copy.
  const [id] = useState(() => item?.id ?? generateUuid());
  const isSavedRef = useRef(false);

  const deleteUnsavedPhotos = useEffectEvent(() => {
    if (!isSavedRef.current) {
      form.getValues('addedPhotos').forEach(({ file }) => void files.deleteFile(file));
    }
  });
  useEffect(() => () => deleteUnsavedPhotos(), []);

  const saveValues = async (values: ItemFormValues) => {
    const { kind } = values;
    const book = resolveBookChoice(values, sourceBook);
    const input = { ...values, id, book };
    if (isDuplicateItem(input)) {
      form.setError('root', { message: `This book is already in ${KIND_LABELS[kind]}.` });
      return;
    }
    await Promise.all(values.addedPhotos.map(({ file }) => files.retainFile(file)));
    await saveLibraryItem(input);
    isSavedRef.current = true;
    showToast(item ? 'Changes saved' : `Added to ${KIND_LABELS[kind]}`);
    leaveScreen(() =>
      navigation.navigate('Tabs', { screen: 'Library', params: { kind } }, { pop: true }),
    );
    if (kind === 'wanted') {
      promptForNotifications('matches');
    }
  };

  const deleteItem = async () => {
    if (item && (await confirmItemDeletion(item))) {
      leaveScreen();
    }
  };

  return {
    saveItem: () => void form.handleSubmit(saveValues)().catch(showStorageErrorToast),
    deleteItem: () => void deleteItem(),
  };
}
