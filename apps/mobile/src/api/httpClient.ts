import axios, {
  type AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { getCredentials } from '@/auth/credentials';
import { refreshAccessToken } from '@/auth/tokenRefresh';

import { getErrorStatus, isConnectionError } from './errors';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

interface RequestConfig extends InternalAxiosRequestConfig {
  /** Set on authenticated requests only. */
  sender?: { userId: string; accessToken: string };
  isRetry?: boolean;
}

interface HttpClientOptions {
  serverUrl: string;
  onSessionExpired: () => void;
  onConnectionError: () => void;
}

/** No retry, response or error may cross from one account to the next. */
function assertSameAccount({ sender }: RequestConfig): void {
  if (sender && sender.userId !== getCredentials()?.userId) {
    throw new CanceledError('The signed-in account changed during the request');
  }
}

function attachAccessToken(config: RequestConfig): RequestConfig {
  assertSameAccount(config);
  const credentials = getCredentials();
  // The generated client adds the header only to operations that require authentication.
  if (credentials && config.headers.has('Authorization')) {
    config.sender = { userId: credentials.userId, accessToken: credentials.access };
    config.headers.set('Authorization', `Bearer ${credentials.access}`);
  }
  return config;
}

/** Gives the generated client its axios instance. */
export function configureHttpClient({
  serverUrl,
  onSessionExpired,
  onConnectionError,
}: HttpClientOptions): void {
  const instance = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function retryWithNewToken(config: RequestConfig, token: string): Promise<AxiosResponse> {
    try {
      await refreshAccessToken(token);
      const retryConfig: RequestConfig = { ...config, isRetry: true };
      return await instance.request(retryConfig);
    } catch (error) {
      assertSameAccount(config);
      if (getErrorStatus(error) === 401) {
        onSessionExpired();
      }
      throw error;
    }
  }

  function handleResponse(response: AxiosResponse): AxiosResponse {
    assertSameAccount(response.config);
    return response;
  }

  function handleError(error: AxiosError): Promise<AxiosResponse> {
    const config: RequestConfig | undefined = error.config;
    if (config?.sender) {
      assertSameAccount(config);
      if (getErrorStatus(error) === 401 && !config.isRetry) {
        return retryWithNewToken(config, config.sender.accessToken);
      }
      if (isConnectionError(error)) {
        onConnectionError();
      }
    }
    throw error;
  }

  instance.interceptors.request.use(attachAccessToken);
  instance.interceptors.response.use(handleResponse, handleError);
  client.setConfig({ axios: instance, auth: () => getCredentials()?.access });
}
