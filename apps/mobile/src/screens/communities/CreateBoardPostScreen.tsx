import { Controller, useWatch } from 'react-hook-form';

import type { BoardPostKind } from '@/api/generated';
import { saveBoardPost } from '@/api/hooks/communities';
import { useServerForm } from '@/api/useServerForm';
import { FormFooter } from '@/components/FormFooter';
import { FormTextField } from '@/components/FormTextField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showToast } from '@/components/toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { BoardBookField } from '@/features/communities/BoardBookField';
import { POST_KIND_OPTIONS } from '@/features/communities/labels';
import {
  boardPostSchema,
  type BoardPostValues,
  MAX_BOARD_POST_LENGTH,
} from '@/features/communities/schemas';
import type { RootScreenProps } from '@/navigation/types';

const PLACEHOLDERS: Record<BoardPostKind, string> = {
  seeking: 'What are you looking for?',
  have: 'What do you have to share?',
};

export function CreateBoardPostScreen({ navigation, route }: RootScreenProps<'CreateBoardPost'>) {
  const { communityId, kind: initialKind = 'seeking' } = route.params;
  const { form, ...submission } = useServerForm({
    schema: boardPostSchema,
    defaultValues: { kind: initialKind, text: '', book: null },
    onSubmit: savePost,
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function savePost({ book, ...post }: BoardPostValues) {
    await saveBoardPost(communityId, { ...post, book_id: book?.id });
    showToast('Posted to the board');
    leaveScreen(() => navigation.popTo('CommunityDetail', { communityId, tab: 'board' }));
  }

  return (
    <ScreenLayout
      variant="modal"
      title="New post"
      isScrollable
      footer={<FormFooter submitLabel="Post" {...submission} />}
    >
      <SegmentedControl
        role="radio"
        label="Kind of post"
        options={POST_KIND_OPTIONS}
        value={kind}
        onChange={(selectedKind) => form.setValue('kind', selectedKind)}
      />
      <FormTextField
        control={control}
        name="text"
        label="Your note"
        placeholder={PLACEHOLDERS[kind]}
        multiline
        maxCount={MAX_BOARD_POST_LENGTH}
      />
      <Controller
        control={control}
        name="book"
        render={({ field }) => (
          <BoardBookField postKind={kind} book={field.value} onChange={field.onChange} />
        )}
      />
    </ScreenLayout>
  );
}
