import { NativeModules } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 8000;

interface SourceCodeModule {
  getConstants(): { scriptURL: string };
}

/** Without a configured URL, a debug build uses the host from which Metro served its bundle. */
export function resolveServerUrl(configuredUrl: string): string {
  if (configuredUrl !== '') {
    return configuredUrl.replace(/\/+$/, '');
  }
  const { scriptURL } = (NativeModules.SourceCode as SourceCodeModule).getConstants();
  const metroHost = /^https?:\/\/([^/]+?)(?::\d+)?\//.exec(scriptURL)?.[1];
  if (metroHost === undefined) {
    throw new Error(
      `SHELFHOP_SERVER_URL must be set for a build that does not load from Metro, got scriptURL ${scriptURL}`,
    );
  }
  return `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
}
