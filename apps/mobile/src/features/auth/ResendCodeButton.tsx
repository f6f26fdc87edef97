import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/api/showErrorToast';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';

import { useCountdown } from './useCountdown';

// The server sends at most one code a minute to a number or an address.
const RESEND_INTERVAL_SECONDS = 60;

interface ResendCodeButtonProps {
  requestCode: () => Promise<unknown>;
  onSent: () => void;
}

export function ResendCodeButton({ requestCode, onSent }: ResendCodeButtonProps) {
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_INTERVAL_SECONDS);
  const resendMutation = useMutation({
    mutationFn: requestCode,
    onSuccess: () => {
      restartCountdown();
      onSent();
      showToast('New code sent');
    },
    onError: showErrorToast,
  });

  if (remainingSeconds > 0) {
    return <Text variant="caption">{`You can ask for a new code in ${remainingSeconds} s.`}</Text>;
  }
  return (
    <Button
      label="Send a new code"
      variant="secondary"
      size="medium"
      isBusy={resendMutation.isPending}
      onPress={() => resendMutation.mutate()}
    />
  );
}
