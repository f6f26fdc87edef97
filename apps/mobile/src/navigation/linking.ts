import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { DEEP_LINK_PREFIX } from './deepLink';
import { signedInScreens } from './signedInScreens';
import type { RootStackParamList } from './types';

export interface DeepLinks {
  /** For the signed-in navigation container, the only one that opens links. */
  options: LinkingOptions<RootStackParamList>;
  /** Starts receiving links. Returns a function that stops. */
  start: () => () => void;
}

const TAB_PATHS = {
  Home: '',
  Library: 'library',
  Chats: 'chats',
  Communities: 'communities',
  Search: 'search',
};

function buildLinkingConfig(): LinkingOptions<RootStackParamList>['config'] {
  const stackPaths = Object.entries(signedInScreens).flatMap(([name, { path }]) =>
    path === undefined ? [] : [[name, path] as const],
  );
  return {
    // A linked screen opens above the tabs, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: { ...Object.fromEntries(stackPaths), Tabs: { screens: TAB_PATHS } },
  };
}

/** A link that arrives before sign-in or profile setup is complete is held, and then opened once. */
export function createDeepLinks(): DeepLinks {
  let heldUrl: Promise<string | null | undefined> | string | null = Linking.getInitialURL();
  let openUrl: ((url: string) => void) | null = null;

  function handleUrl({ url }: { url: string }): void {
    if (openUrl) {
      openUrl(url);
    } else {
      heldUrl = url;
    }
  }

  return {
    options: {
      prefixes: [DEEP_LINK_PREFIX],
      config: buildLinkingConfig(),
      getInitialURL() {
        const url = heldUrl;
        heldUrl = null;
        return url;
      },
      subscribe(listener) {
        openUrl = listener;
        return () => {
          openUrl = null;
        };
      },
    },
    start() {
      const subscription = Linking.addEventListener('url', handleUrl);
      return () => subscription.remove();
    },
  };
}
