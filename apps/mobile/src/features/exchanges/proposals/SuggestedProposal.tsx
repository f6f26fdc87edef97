import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getErrorText } from '@/api/errorText';
import type { Exchange } from '@/api/generated';
import { getListingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useProposeExchange } from '@/api/hooks/exchanges';
import { useStoredLibraryItems } from '@/api/hooks/library';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCompactWindow } from '@/components/useCompactWindow';
import { useNotificationPermissionPrompt } from '@/push/useNotificationPermissionPrompt';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

import { isExchangeOpen } from '../exchangeRules';
import { ExchangeSummary } from '../ExchangeSummary';
import { formatExchangeTitle, PROPOSAL_LABELS } from '../exchangeText';
import { buildProposalRequest, type ProposalPrefill, suggestDraft } from './proposalDraft';

interface SuggestedProposalProps {
  conversationId: string;
  prefill: ProposalPrefill;
  exchanges: Exchange[];
}

function isProposed(prefill: ProposalPrefill, exchanges: Exchange[]): boolean {
  const itemId = prefill.peerItemId ?? prefill.ownItemId;
  return exchanges
    .filter(isExchangeOpen)
    .some((exchange) => exchange.give_item_id === itemId || exchange.return_item_id === itemId);
}

/** The proposal that a match or a listing suggests. Nothing is sent until the user confirms. */
export function SuggestedProposal({ conversationId, prefill, exchanges }: SuggestedProposalProps) {
  const navigation = useNavigation();
  const promptForNotifications = useNotificationPermissionPrompt();
  const proposalMutation = useProposeExchange();
  const ownItemsQuery = useStoredLibraryItems('offered');
  const listingQuery = useQuery({
    ...getListingOptions({ path: { item_id: prefill.peerItemId ?? '' } }),
    enabled: prefill.peerItemId !== undefined,
  });
  const [isDismissed, setIsDismissed] = useState(false);
  const { isShort } = useCompactWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (!isDismissed && isProposed(prefill, exchanges)) {
    setIsDismissed(true);
  }
  const ownItem = ownItemsQuery.data?.find(({ id }) => id === prefill.ownItemId);
  const peerItem = listingQuery.data?.listing;
  const items = [peerItem, ownItem].filter((item) => item !== undefined);
  if (isDismissed || items.length === 0 || ownItemsQuery.isLoading || listingQuery.isLoading) {
    return null;
  }
  // On a small phone, this card and the keyboard would leave no room for the messages.
  if (isShort && isKeyboardVisible) {
    return null;
  }

  const draft = prefill.kind
    ? { kind: prefill.kind, ownItem, peerItem }
    : suggestDraft(ownItem, peerItem);
  const request = buildProposalRequest(conversationId, draft);
  const openEditor = () => navigation.navigate('Proposal', { conversationId, draft });
  const sendProposal = () =>
    request &&
    proposalMutation.mutate(request, { onSuccess: () => promptForNotifications('messages') });

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable accessibilityHint="Edits the proposal" onPress={openEditor} style={styles.summary}>
        <ExchangeSummary
          items={items}
          title={request ? formatExchangeTitle(items) : (items[0]?.book.title ?? '')}
        />
      </Touchable>
      {proposalMutation.isError && (
        <Text variant="caption" color="dangerText" role="alert">
          {getErrorText(proposalMutation.error)}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          label={request ? PROPOSAL_LABELS[draft.kind] : 'Make a proposal'}
          size="medium"
          isBusy={proposalMutation.isPending}
          onPress={request ? sendProposal : openEditor}
          style={styles.mainButton}
        />
        <IconButton icon={X} label="Not now" shape="square" onPress={() => setIsDismissed(true)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm, borderRadius: radii.lg },
  summary: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
