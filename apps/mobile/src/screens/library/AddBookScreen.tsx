import { zodResolver } from '@hookform/resolvers/zod';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import type { LibraryItemKind } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { FormFooter } from '@/components/FormFooter';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { buildBookValues, buildEmptyBookValues } from '@/features/books/bookForm';
import { KIND_LABELS } from '@/features/books/labels';
import { useDefaultLanguage } from '@/features/books/useDefaultLanguage';
import { FailedWriteNotice } from '@/features/library/FailedWriteNotice';
import { BookSection } from '@/features/library/form/BookSection';
import { buildItemValues, itemFormSchema, MAX_NOTE_LENGTH } from '@/features/library/form/itemForm';
import { PhotosField } from '@/features/library/form/PhotosField';
import { TermsFields } from '@/features/library/form/TermsFields';
import { useBookSelection } from '@/features/library/form/useBookSelection';
import { useItemSubmit } from '@/features/library/form/useItemSubmit';
import { hasPrivateDetails, type LocalItem } from '@/features/library/localItems';
import { useLibrary } from '@/features/library/useLibrary';
import type { RootScreenProps } from '@/navigation/types';

function getSubmitLabel(kind: LibraryItemKind, item: LocalItem | undefined): string {
  if (!item) {
    return `Add to ${KIND_LABELS[kind]}`;
  }
  return kind === item.kind ? 'Save changes' : `Move to ${KIND_LABELS[kind]}`;
}

export function AddBookScreen({ navigation, route }: RootScreenProps<'AddBook'>) {
  const { itemId, isbn: scannedIsbn, title = '', ...params } = route.params ?? {};
  const defaultLanguage = useDefaultLanguage();
  const currentItem = useLibrary().find(({ id }) => id === itemId);
  // The form stays as it is when its item leaves the library.
  const [initialItem] = useState(currentItem);
  const item = currentItem ?? initialItem;
  const initialBook = item?.book ?? params.book;

  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: buildItemValues(
      initialBook
        ? buildBookValues(initialBook)
        : { ...buildEmptyBookValues(defaultLanguage), title },
      params.kind ?? item?.kind ?? 'offered',
      item,
    ),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const selection = useBookSelection(form, initialBook);
  const { saveItem, deleteItem } = useItemSubmit({ form, item, sourceBook: selection.sourceBook });
  const { errors, isSubmitting } = form.formState;
  const isLocked = item?.status === 'reserved';
  const revealsPrivateDetails = kind === 'offered' && item !== undefined && hasPrivateDetails(item);

  // The duplicate error applies to one kind and one book.
  const { clearErrors } = form;
  useEffect(() => clearErrors('root'), [clearErrors, kind, selection.sourceBook]);

  const consumeScan = useEffectEvent((isbn13: string) => {
    selection.applyScan(isbn13);
    // Cleared, so that scanning the same barcode again is a change too.
    navigation.setParams({ isbn: undefined });
  });
  useEffect(() => {
    if (scannedIsbn) {
      consumeScan(scannedIsbn);
    }
  }, [scannedIsbn]);

  return (
    <FormProvider {...form}>
      <ScreenLayout
        variant="pushed"
        title={item ? 'Edit Book' : 'Add Book'}
        isScrollable
        actions={
          item ? (
            <IconButton icon={Trash} label="Delete book" color="dangerText" onPress={deleteItem} />
          ) : (
            <IconButton
              icon={ScanBarcode}
              label="Scan barcode"
              onPress={() => navigation.navigate('Scanner', { purpose: 'add', kind })}
            />
          )
        }
        footer={
          <FormFooter
            submitLabel={getSubmitLabel(kind, item)}
            submit={saveItem}
            isSubmitting={isSubmitting}
            formError={errors.root?.message}
          />
        }
      >
        {currentItem && <FailedWriteNotice item={currentItem} />}
        {revealsPrivateDetails && (
          <Banner tone="info" message="Other readers will see the note and photos below." />
        )}
        <BookSection selection={selection} isLocked={isLocked} />
        <TermsFields isLocked={isLocked} />
        <PhotosField savedPhotos={item?.photos ?? []} />
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder={
            kind === 'offered' ? 'Anything the next reader should know?' : 'Only you see this.'
          }
          maxCount={MAX_NOTE_LENGTH}
          multiline
        />
      </ScreenLayout>
    </FormProvider>
  );
}
