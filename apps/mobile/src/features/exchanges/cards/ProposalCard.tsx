import { StyleSheet, View } from 'react-native';

import type { Exchange, Peer } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getPeerName } from '@/features/chat/chatText';
import { formatTime } from '@/lib/dates';
import { spacing } from '@/theme/metrics';

import { ExchangeBooks } from '../ExchangeBooks';
import { ExchangeButtons } from '../ExchangeButtons';
import { ExchangeProgress } from '../ExchangeProgress';
import { isExchangeAgreed } from '../exchangeRules';
import { formatProposalHeading } from '../exchangeText';

interface ProposalCardProps {
  exchange: Exchange;
  peer: Peer;
  createdAt: string;
}

export function ProposalCard({ exchange, peer, createdAt }: ProposalCardProps) {
  const isOwn = exchange.proposer_id !== peer.id;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.title}>
          {formatProposalHeading(exchange.kind, isOwn, getPeerName(peer))}
        </Text>
        <Text variant="mono">{formatTime(createdAt)}</Text>
      </View>
      <ExchangeBooks exchange={exchange} />
      {/* The header above the chat shows the progress of an agreed exchange. */}
      {!isExchangeAgreed(exchange) && <ExchangeProgress exchange={exchange} />}
      {exchange.is_waiting && (
        <Text variant="caption" color="warningText">
          A book here is promised in another exchange. This can be accepted if that one falls
          through.
        </Text>
      )}
      {exchange.state === 'proposed' && (
        <ExchangeButtons exchange={exchange} actions={isOwn ? ['cancel'] : undefined} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
