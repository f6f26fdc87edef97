import { StyleSheet, View } from 'react-native';

import type { Exchange, Peer } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getPeerName } from '@/features/chat/chatText';
import { formatDate } from '@/lib/dates';
import { spacing } from '@/theme/metrics';

import { ExchangeBooks } from './ExchangeBooks';
import { ExchangeButtons } from './ExchangeButtons';
import { ExchangeProgress } from './ExchangeProgress';
import { isAwaitingPeer } from './exchangeRules';
import { MeetingSummary } from './meetings/MeetingSummary';

interface ExchangeDetailsProps {
  exchange: Exchange;
  peer: Peer;
  /** Called before any action, since each opens another screen or sheet. */
  onLeave: () => void;
}

export function ExchangeDetails({ exchange, peer, onLeave }: ExchangeDetailsProps) {
  return (
    <View style={styles.details}>
      <ExchangeBooks exchange={exchange} onNavigate={onLeave} />
      <ExchangeProgress exchange={exchange} />
      {exchange.meeting && (
        <Card isPadded={false}>
          <MeetingSummary meeting={exchange.meeting} />
        </Card>
      )}
      {isAwaitingPeer(exchange, peer.id) && (
        <Text align="center">Waiting for {getPeerName(peer)} to confirm.</Text>
      )}
      <View style={styles.buttons}>
        <ExchangeButtons exchange={exchange} onPress={onLeave} />
        <ExchangeButtons exchange={exchange} actions={['cancel']} onPress={onLeave} />
      </View>
      {exchange.expires_at ? (
        <Text variant="caption" align="center">
          Expires on {formatDate(exchange.expires_at)} unless it is completed.
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg },
  buttons: { gap: spacing.sm },
});
