import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Exchange, Peer } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { formatCount } from '@/lib/text';
import { radii, spacing } from '@/theme/metrics';

import { ExchangeDetails } from './ExchangeDetails';
import { ExchangeProgress } from './ExchangeProgress';
import { listExchangeItems } from './exchangeRules';
import { formatExchangeTitle } from './exchangeText';
import { ExchangeSummary } from './ExchangeSummary';

interface ExchangeProgressHeaderProps {
  /** The conversation's agreed exchanges, newest first. */
  exchanges: Exchange[];
  peer: Peer;
  isCompact: boolean;
}

export function ExchangeProgressHeader({
  exchanges,
  peer,
  isCompact,
}: ExchangeProgressHeaderProps) {
  const userId = useCurrentUserId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [latestExchange, ...otherExchanges] = exchanges;

  if (!latestExchange) {
    if (isSheetOpen) {
      setIsSheetOpen(false);
    }
    return null;
  }
  const items = listExchangeItems(latestExchange, userId);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Card isPadded={false} onPress={() => setIsSheetOpen(true)} style={styles.card}>
        <ExchangeSummary
          items={items}
          title={formatExchangeTitle(items)}
          caption={
            otherExchanges.length > 0
              ? `and ${formatCount(otherExchanges.length, 'more exchange')}`
              : undefined
          }
        />
        {!isCompact && <ExchangeProgress exchange={latestExchange} />}
      </Card>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={`With ${peer.display_name}`}>
        {exchanges.map((exchange) => (
          <ExchangeDetails key={exchange.id} exchange={exchange} peer={peer} onLeave={closeSheet} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, borderRadius: radii.lg },
});
