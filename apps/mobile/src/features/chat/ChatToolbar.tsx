import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Exchange, Peer } from '@/api/generated';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useCompactWindow } from '@/components/useCompactWindow';
import { ExchangeProgressHeader } from '@/features/exchanges/ExchangeProgressHeader';
import { isExchangeAgreed } from '@/features/exchanges/exchangeRules';

export function ChatToolbar({ exchanges, peer }: { exchanges: Exchange[]; peer: Peer }) {
  const { isShort } = useCompactWindow();
  // On a small phone, these and the keyboard would leave no room for the messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <>
      {!isKeyboardVisible && <OfflineBanner message="Messages are sent later." />}
      <ExchangeProgressHeader
        exchanges={exchanges.filter(isExchangeAgreed)}
        peer={peer}
        isCompact={isKeyboardVisible || isShort}
      />
    </>
  );
}
