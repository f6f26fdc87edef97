import { StyleSheet, View } from 'react-native';

import type { Exchange } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { spacing } from '@/theme/metrics';

import { type ExchangeAction, getNextActions } from './exchangeRules';
import { ACTION_LABELS } from './exchangeText';
import { useExchangeActions } from './useExchangeActions';

interface ExchangeButtonsProps {
  exchange: Exchange;
  /** Defaults to the actions that advance the exchange. */
  actions?: ExchangeAction[];
  onPress?: () => void;
}

export function ExchangeButtons({ exchange, actions, onPress }: ExchangeButtonsProps) {
  const userId = useCurrentUserId();
  const { runAction, pendingAction } = useExchangeActions();
  const shownActions = actions ?? getNextActions(exchange, userId);

  if (shownActions.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {shownActions.map((action) => (
        <Button
          key={action}
          label={action === 'changeMeeting' ? 'Change' : ACTION_LABELS[action]}
          accessibilityLabel={ACTION_LABELS[action]}
          variant={action === shownActions.at(-1) && action !== 'cancel' ? 'primary' : 'secondary'}
          size="medium"
          isBusy={action === pendingAction}
          isDisabled={pendingAction !== undefined && action !== pendingAction}
          onPress={() => {
            onPress?.();
            runAction(action, exchange);
          }}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
