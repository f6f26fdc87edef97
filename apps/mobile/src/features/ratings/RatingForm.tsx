import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Exchange } from '@/api/generated';
import { useConversation } from '@/api/hooks/conversations';
import { useCreateRating } from '@/api/hooks/ratings';
import { useServerForm } from '@/api/useServerForm';
import { useCurrentUserId } from '@/auth/sessionStore';
import { CoverFan } from '@/components/CoverFan';
import { FormFooter } from '@/components/FormFooter';
import { FormTextField } from '@/components/FormTextField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StarInput } from '@/components/StarInput';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useCompactWindow } from '@/components/useCompactWindow';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { getCoverSource } from '@/features/books/bookText';
import { getPeerName } from '@/features/chat/chatText';
import { listExchangeItems } from '@/features/exchanges/exchangeRules';
import { getExchangeNoun } from '@/features/exchanges/exchangeText';
import { buildTextSchema } from '@/lib/buildTextSchema';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

const MAX_COMMENT_LENGTH = 300;
// A longer name could break inside the word, so the question omits it.
const MAX_NAME_LENGTH = 14;
const STAR_DESCRIPTIONS = ['Tap a star', 'Bad', 'Not great', 'Fine', 'Very good', 'Excellent'];

const ratingSchema = z.object({
  stars: z.number().min(1, 'Choose from 1 to 5 stars.'),
  comment: buildTextSchema(MAX_COMMENT_LENGTH),
});

export function RatingForm({ exchange }: { exchange: Exchange }) {
  const { colors } = useTheme();
  const { isShort } = useCompactWindow();
  const books = listExchangeItems(exchange, useCurrentUserId()).map(({ book }) => book);
  const peer = useConversation(exchange.conversation_id).data?.peer;
  const ratingMutation = useCreateRating(exchange);
  const { form, ...submission } = useServerForm({
    schema: ratingSchema,
    defaultValues: { stars: 0, comment: '' },
    onSubmit: sendRating,
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.dirtyFields.comment === true);
  const peerName = peer && getPeerName(peer);
  const question =
    peerName && peerName.length <= MAX_NAME_LENGTH
      ? `How did it go\nwith ${peerName}?`
      : 'How did it go?';

  async function sendRating(rating: z.infer<typeof ratingSchema>) {
    await ratingMutation.mutateAsync(rating);
    showToast('Rating sent');
    leaveScreen();
  }

  return (
    <ScreenLayout
      variant="modal"
      isScrollable
      backdropColor={colors.accentBackdrop}
      footer={<FormFooter submitLabel="Send rating" {...submission} />}
    >
      <CoverFan covers={books.map(getCoverSource).reverse()} width={isShort ? 64 : 110} />
      <View style={styles.section}>
        <Text variant="label" color="successText">
          {getExchangeNoun(exchange)} completed
        </Text>
        <Text variant={isShort ? 'heading' : 'title'} align="center" style={styles.question}>
          {question}
        </Text>
      </View>
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState: { error } }) => (
          <View style={styles.section}>
            <StarInput value={field.value} onChange={field.onChange} />
            <Text variant="rowTitle" color={error && 'dangerText'} aria-live="polite">
              {error?.message ?? STAR_DESCRIPTIONS[field.value]}
            </Text>
          </View>
        )}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment"
        isLabelHidden
        multiline
        placeholder="Add a comment for other readers (optional)"
        maxCount={MAX_COMMENT_LENGTH}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: spacing.sm },
  question: { maxWidth: '100%' },
});
