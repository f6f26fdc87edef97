import { useNavigation } from '@react-navigation/native';

import type { Exchange } from '@/api/generated';
import { type ExchangeTransition, useExchangeTransition } from '@/api/hooks/exchanges';
import { showErrorToast } from '@/api/showErrorToast';
import { requestConfirmation } from '@/components/confirmation';

import type { ExchangeAction } from './exchangeRules';
import { getExchangeNoun } from './exchangeText';

interface ExchangeActions {
  runAction: (action: ExchangeAction, exchange: Exchange) => void;
  pendingAction: ExchangeAction | undefined;
}

async function confirmTransition({ action, exchange }: ExchangeTransition): Promise<boolean> {
  const noun = getExchangeNoun(exchange);
  if (action === 'complete') {
    return requestConfirmation({
      title: `Did the ${noun} happen?`,
      message: 'Confirm only after you have met. It is completed once you both confirm.',
      confirmLabel: 'Yes, it happened',
      cancelLabel: 'Not yet',
    });
  }
  if (action === 'cancel') {
    return requestConfirmation({
      title: `Cancel this ${noun}?`,
      message: 'The other reader will be told. You can propose it again later.',
      confirmLabel: `Cancel ${noun}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
  }
  return true;
}

export function useExchangeActions(): ExchangeActions {
  const navigation = useNavigation();
  const { mutateAsync, isPending, variables } = useExchangeTransition();

  async function sendTransition(transition: ExchangeTransition) {
    try {
      if (await confirmTransition(transition)) {
        await mutateAsync(transition);
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  function runAction(action: ExchangeAction, exchange: Exchange) {
    if (action === 'setMeeting' || action === 'changeMeeting') {
      navigation.navigate('Meeting', { exchangeId: exchange.id });
    } else if (action === 'rate') {
      navigation.navigate('Rate', { exchangeId: exchange.id });
    } else {
      void sendTransition({ action, exchange });
    }
  }

  return { runAction, pendingAction: isPending ? variables.action : undefined };
}
