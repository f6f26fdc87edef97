import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import type { Exchange, ExchangeKind } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';

import {
  canCancelExchange,
  type ExchangeAction,
  getNextActions,
  listExchangeItems,
} from './exchangeRules';
import { ACTION_LABELS, formatExchangeTitle } from './exchangeText';
import { useExchangeActions } from './useExchangeActions';

const ACTION_ICONS: Record<ExchangeAction, LucideIcon> = {
  accept: Check,
  decline: X,
  cancel: X,
  setMeeting: MapPin,
  changeMeeting: MapPin,
  complete: CheckCheck,
  rate: Star,
};

const PROPOSAL_OPTIONS: { kind: ExchangeKind; label: string; icon: LucideIcon }[] = [
  { kind: 'two_way', label: 'Propose a swap', icon: ArrowLeftRight },
  { kind: 'offered_gift', label: 'Give a book', icon: Gift },
  { kind: 'requested_gift', label: 'Ask for a book', icon: HandHeart },
];

interface ExchangeMenuProps {
  conversationId: string;
  /** The open exchange whose actions lead the menu. */
  exchange?: Exchange;
}

export function ExchangeMenu({ conversationId, exchange }: ExchangeMenuProps) {
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const { runAction } = useExchangeActions();
  const [isOpen, setIsOpen] = useState(false);

  function buildExchangeEntries(openExchange: Exchange): SheetAction[] {
    const actions = getNextActions(openExchange, userId).reverse();
    if (canCancelExchange(openExchange, userId)) {
      actions.push('cancel');
    }
    return actions.map((action) => ({
      label: ACTION_LABELS[action],
      icon: ACTION_ICONS[action],
      isDestructive: action === 'cancel',
      onPress: () => runAction(action, openExchange),
    }));
  }

  const proposalEntries = PROPOSAL_OPTIONS.map(({ kind, ...entry }) => ({
    ...entry,
    onPress: () => navigation.navigate('Proposal', { conversationId, draft: { kind } }),
  }));

  return (
    <>
      <IconButton icon={Plus} label="Exchange actions" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={
          exchange ? formatExchangeTitle(listExchangeItems(exchange, userId)) : 'Exchange books'
        }
        actions={
          exchange ? [...buildExchangeEntries(exchange), ...proposalEntries] : proposalEntries
        }
      />
    </>
  );
}
