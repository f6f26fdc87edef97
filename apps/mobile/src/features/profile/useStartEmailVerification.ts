import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { getErrorCode } from '@/api/errors';
import { getErrorText } from '@/api/errorText';
import { requestEmailVerification } from '@/api/generated';
import { showToast } from '@/components/toast';

/** Returns a function that sends a code to the user's address and opens the screen that takes it. */
export function useStartEmailVerification(): () => void {
  const navigation = useNavigation();
  const openCodeScreen = () => navigation.navigate('EmailVerification');
  const requestMutation = useMutation({
    mutationFn: () => requestEmailVerification(),
    onSuccess: openCodeScreen,
    onError: (error) =>
      showToast(getErrorText(error), {
        tone: 'danger',
        action:
          getErrorCode(error) === 'rate_limited'
            ? { label: 'I have a code', onPress: openCodeScreen }
            : undefined,
      }),
  });

  return () => {
    if (!requestMutation.isPending) {
      requestMutation.mutate();
    }
  };
}
