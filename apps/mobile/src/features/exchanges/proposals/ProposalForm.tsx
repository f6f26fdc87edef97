import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@/api/errorText';
import type { Conversation, ExchangeKind, ItemSummary } from '@/api/generated';
import { useProposeExchange } from '@/api/hooks/exchanges';
import { useCurrentUserId } from '@/auth/sessionStore';
import { FormFooter } from '@/components/FormFooter';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getPeerName } from '@/features/chat/chatText';
import { useNotificationPermissionPrompt } from '@/push/useNotificationPermissionPrompt';
import { spacing } from '@/theme/metrics';

import { PROPOSAL_LABELS } from '../exchangeText';
import { OfferList } from './OfferList';
import {
  buildProposalRequest,
  findEmptySide,
  type ProposalDraft,
  type ProposalSide,
  SIDES_BY_KIND,
} from './proposalDraft';
import { ProposalSlot } from './ProposalSlot';

const KIND_OPTIONS: { value: ExchangeKind; label: string }[] = [
  { value: 'two_way', label: 'Swap' },
  { value: 'offered_gift', label: 'Give' },
  { value: 'requested_gift', label: 'Ask for' },
];
const SIDE_LABELS: Record<ProposalSide, string> = { peerItem: 'You get', ownItem: 'You give' };

interface ProposalFormProps {
  conversation: Conversation;
  initialDraft: ProposalDraft;
}

export function ProposalForm({ conversation, initialDraft }: ProposalFormProps) {
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const promptForNotifications = useNotificationPermissionPrompt();
  const proposalMutation = useProposeExchange();
  const [draft, setDraft] = useState(initialDraft);
  const [chosenSide, setChosenSide] = useState<ProposalSide>();

  const sides = SIDES_BY_KIND[draft.kind];
  const activeSide = chosenSide ?? findEmptySide(draft) ?? sides[0];
  const request = buildProposalRequest(conversation.id, draft);

  function changeKind(kind: ExchangeKind) {
    proposalMutation.reset();
    setDraft({ ...draft, kind });
    setChosenSide(undefined);
  }

  function selectItem(item: ItemSummary) {
    const nextDraft = { ...draft, [activeSide]: item };
    proposalMutation.reset();
    setDraft(nextDraft);
    setChosenSide(findEmptySide(nextDraft) ?? activeSide);
  }

  function returnToChat() {
    navigation.goBack();
    promptForNotifications('messages');
  }

  return (
    <ScreenLayout
      variant="modal"
      title={`Propose to ${getPeerName(conversation.peer)}`}
      toolbar={
        <>
          <SegmentedControl
            label="Kind of exchange"
            role="radio"
            options={KIND_OPTIONS}
            value={draft.kind}
            onChange={changeKind}
          />
          <View role="tablist" style={styles.slots}>
            {sides.map((side) => (
              <ProposalSlot
                key={side}
                label={SIDE_LABELS[side]}
                item={draft[side]}
                isSelected={side === activeSide}
                onPress={() => setChosenSide(side)}
              />
            ))}
          </View>
        </>
      }
      footer={
        <FormFooter
          submitLabel={PROPOSAL_LABELS[draft.kind]}
          submit={() => request && proposalMutation.mutate(request, { onSuccess: returnToChat })}
          isSubmitting={proposalMutation.isPending}
          isDisabled={!request}
          formError={proposalMutation.error ? getErrorText(proposalMutation.error) : undefined}
        />
      }
    >
      <OfferList
        key={activeSide}
        ownerId={activeSide === 'ownItem' ? userId : conversation.peer.id}
        selectedItemId={draft[activeSide]?.id}
        onSelect={selectItem}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: spacing.sm },
});
