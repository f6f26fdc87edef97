import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardPayload, Exchange, Message, Peer } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getPeerName, getSenderName } from '@/features/chat/chatText';
import { spacing } from '@/theme/metrics';

import { ExchangeButtons } from '../ExchangeButtons';
import { isAwaitingPeer, isExchangeAgreed } from '../exchangeRules';
import { MeetingSummary } from '../meetings/MeetingSummary';
import { CompletionCard } from './CompletionCard';
import { ProposalCard } from './ProposalCard';
import { TransitionLine } from './TransitionLine';

interface ExchangeCardProps {
  message: Message;
  payload: CardPayload;
  /** Undefined until it has loaded; the payload alone then gives a line of text. */
  exchange: Exchange | undefined;
  peer: Peer;
  isLatestMeeting: boolean;
}

function renderContent({ message, payload, exchange, peer, isLatestMeeting }: ExchangeCardProps) {
  const line = <TransitionLine payload={payload} actorName={getSenderName(message, peer)} />;
  if (!exchange) {
    return line;
  }
  if (payload.state === 'proposed') {
    return <ProposalCard exchange={exchange} peer={peer} createdAt={message.created_at} />;
  }
  if (payload.state === 'completed' && exchange.state === 'completed') {
    return <CompletionCard exchange={exchange} />;
  }

  // The buttons belong to the card of the current state.
  const buttons = payload.state === exchange.state && <ExchangeButtons exchange={exchange} />;
  if (isLatestMeeting && exchange.meeting && isExchangeAgreed(exchange)) {
    const setterName = message.sender_id === peer.id ? getPeerName(peer) : 'you';
    return (
      <Card isPadded={false}>
        <MeetingSummary meeting={exchange.meeting} note={`set by ${setterName}`}>
          {buttons}
        </MeetingSummary>
      </Card>
    );
  }
  return (
    <>
      {line}
      {payload.state === 'completed_one' && isAwaitingPeer(exchange, peer.id) && (
        <Text variant="caption" align="center">
          Waiting for {getPeerName(peer)} to confirm.
        </Text>
      )}
      {buttons}
    </>
  );
}

/** The row of a message that the server wrote for a transition. */
export const ExchangeCard = memo(function ExchangeCard(props: ExchangeCardProps) {
  return <View style={styles.row}>{renderContent(props)}</View>;
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
