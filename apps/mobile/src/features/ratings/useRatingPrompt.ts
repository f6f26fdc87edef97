import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Exchange } from '@/api/generated';
import { isExchangeAgreed } from '@/features/exchanges/exchangeRules';

/** Opens Rate when the chat on screen sees one of its exchanges become completed. */
export function useRatingPrompt(exchanges: Exchange[]): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const agreedIdsRef = useRef<string[]>([]);

  useEffect(() => {
    const completedExchange = exchanges.find(
      (exchange) => exchange.can_rate && agreedIdsRef.current.includes(exchange.id),
    );
    agreedIdsRef.current = exchanges.filter(isExchangeAgreed).map(({ id }) => id);
    if (completedExchange && isFocused) {
      navigation.navigate('Rate', { exchangeId: completedExchange.id });
    }
  }, [exchanges, isFocused, navigation]);
}
