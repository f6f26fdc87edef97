import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { getErrorResponse } from '@/api/errors';
import { getErrorText } from '@/api/errorText';
import { useCreateThreadPost } from '@/api/hooks/threads';
import { Composer } from '@/components/Composer';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toast';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';

const MAX_POST_LENGTH = 1000;

interface ThreadComposerProps {
  bookId: string;
  onSending: () => void;
}

export function ThreadComposer({ bookId, onSending }: ThreadComposerProps) {
  const { mutateAsync: createPost } = useCreateThreadPost(bookId);
  const [isSpoiler, setIsSpoiler] = useState(false);
  const [hasDraft, setHasDraft] = useState(false);
  useUnsavedChangesGuard(hasDraft);

  async function sendPost(text: string) {
    onSending();
    try {
      await createPost({ text, is_spoiler: isSpoiler });
    } catch (error) {
      const [fieldError] = getErrorResponse(error)?.fields?.text ?? [];
      showToast(fieldError ?? getErrorText(error), { tone: 'danger' });
      // The composer restores the draft on a rejection.
      throw error;
    }
    setIsSpoiler(false);
  }

  return (
    <Composer
      placeholder={isSpoiler ? 'Write a spoiler' : 'Join the discussion'}
      maxLength={MAX_POST_LENGTH}
      onSend={sendPost}
      onTextChange={(text) => setHasDraft(text.trim() !== '')}
      leading={
        <IconButton
          icon={EyeOff}
          label={isSpoiler ? 'Unmark as spoiler' : 'Mark as spoiler'}
          variant={isSpoiler ? 'accent' : 'outline'}
          onPress={() => setIsSpoiler(!isSpoiler)}
        />
      }
    />
  );
}
