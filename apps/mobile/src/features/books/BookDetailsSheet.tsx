import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { confirmDiscardChanges } from '@/components/useUnsavedChangesGuard';

import type { BookChoice } from './bookChoice';
import { BookFields } from './BookFields';
import {
  bookFormSchema,
  buildBookValues,
  buildEmptyBookValues,
  resolveBookChoice,
} from './bookForm';
import { useDefaultLanguage } from './useDefaultLanguage';

interface BookDetailsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  book?: BookChoice;
  /** The scanned ISBN of a book that has no details yet. */
  isbn13?: string;
  onSubmit: (book: BookChoice) => void;
}

export function BookDetailsSheet({
  isOpen,
  onClose,
  book,
  isbn13 = '',
  onSubmit,
}: BookDetailsSheetProps) {
  const defaultLanguage = useDefaultLanguage();
  const defaultValues = book
    ? buildBookValues(book)
    : { ...buildEmptyBookValues(defaultLanguage), isbn: isbn13 };
  const form = useForm({ resolver: zodResolver(bookFormSchema), defaultValues });
  const { isDirty } = form.formState;

  const resetForm = useEffectEvent(() => form.reset(defaultValues));
  useEffect(() => {
    if (isOpen) {
      resetForm();
    }
  }, [isOpen]);

  const submitDetails = form.handleSubmit((values) => {
    onSubmit(resolveBookChoice(values, book));
    onClose();
  });

  const requestClose = async () => {
    if (!isDirty || (await confirmDiscardChanges())) {
      onClose();
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => void requestClose()}
      title="Book details"
      footer={<Button label="Save details" onPress={() => void submitDetails()} />}
    >
      {defaultValues.isbn ? <Text variant="mono">{`ISBN ${defaultValues.isbn}`}</Text> : null}
      <FormProvider {...form}>
        <BookFields />
      </FormProvider>
    </Sheet>
  );
}
