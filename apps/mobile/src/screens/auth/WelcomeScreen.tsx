import Smartphone from 'lucide-react-native/icons/smartphone';
import { ScrollView, View } from 'react-native';

import { useIsPhoneSignInAvailable } from '@/api/hooks/auth';
import { useSessionStore } from '@/auth/sessionStore';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useBottomBarOffset } from '@/components/useBottomPadding';
import { useCompactWindow } from '@/components/useCompactWindow';
import { CoverGrid } from '@/features/auth/CoverGrid';
import { LinkPrompt } from '@/features/auth/LinkPrompt';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme/createStyles';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const styles = useStyles();
  const paddingBottom = useBottomBarOffset();
  const { isNarrow } = useCompactWindow();
  const isPhoneSignInAvailable = useIsPhoneSignInAvailable();
  const hasSessionExpired = useSessionStore((session) => session.hasExpired);
  const isEmailOnly = isPhoneSignInAvailable === false;

  const registrationAction = {
    question: 'New here?',
    label: 'Create account',
    onPress: () => navigation.navigate('Registration'),
  };
  const signInAction = {
    question: 'Have an account?',
    label: 'Sign in',
    onPress: () => navigation.navigate('SignIn'),
  };
  const primaryAction = hasSessionExpired ? signInAction : registrationAction;
  const secondaryAction = hasSessionExpired ? registrationAction : signInAction;

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.scrollContent}>
      <CoverGrid />
      <View style={[styles.content, { paddingBottom }]}>
        <Logo />
        <Text variant={isNarrow ? 'heading' : 'display'} style={styles.headline}>
          Your next book is a few streets away.
        </Text>
        {hasSessionExpired ? (
          <Banner tone="info" title="You were signed out." message="Sign in to carry on." />
        ) : (
          <Text color="textSecondary" style={styles.description}>
            Swap the books you've finished with readers near you. Free, with no ads.
          </Text>
        )}
        <Button label={primaryAction.label} onPress={primaryAction.onPress} />
        <View style={styles.buttonSlot}>
          {isPhoneSignInAvailable && (
            <Button
              label="Continue with phone"
              icon={Smartphone}
              variant="secondary"
              onPress={() => navigation.navigate('PhoneSignIn')}
            />
          )}
          {isEmailOnly && (
            <Button
              label={secondaryAction.label}
              variant="secondary"
              onPress={secondaryAction.onPress}
            />
          )}
        </View>
        <View style={styles.captionSlot}>
          {isEmailOnly ? (
            <Text variant="caption" align="center">
              All you need is an email address.
            </Text>
          ) : (
            <LinkPrompt {...secondaryAction} />
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  content: { gap: spacing.md, marginTop: -40, paddingHorizontal: spacing.xl },
  headline: { marginTop: spacing.sm },
  description: { marginBottom: spacing.md },
  // The server reports phone sign-in after the first render; fixed slots keep the buttons still.
  buttonSlot: { minHeight: 52 },
  captionSlot: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
