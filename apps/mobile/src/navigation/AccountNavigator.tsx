import type { LinkingOptions } from '@react-navigation/native';

import { useMe } from '@/api/hooks/me';
import { AccountLoadingScreen } from '@/screens/startup/AccountLoadingScreen';

import { profileSetupScreens } from './groups/auth';
import { NavigationRoot } from './NavigationRoot';
import { SignedInEffects } from './SignedInEffects';
import { signedInScreens } from './signedInScreens';
import type { RootStackParamList } from './types';

const loadingScreens = { AccountLoading: { getComponent: () => AccountLoadingScreen } };

/** Each stage has its own keyed container, so that no route or open sheet outlives its stage. */
export function AccountNavigator({ linking }: { linking: LinkingOptions<RootStackParamList> }) {
  const { data: me } = useMe();

  if (me === undefined) {
    return <NavigationRoot key="loading" screens={loadingScreens} />;
  }
  if (!me.is_profile_complete) {
    return <NavigationRoot key="profileSetup" screens={profileSetupScreens} />;
  }
  return (
    <NavigationRoot key="signedIn" screens={signedInScreens} linking={linking}>
      <SignedInEffects />
    </NavigationRoot>
  );
}
