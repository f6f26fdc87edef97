import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { SocketDeliveryError, SocketRefusalError } from '@/api/errors';
import {
  type ClientEventAcknowledgements,
  type ClientEvents,
  type ErrorResponse,
  getMe,
} from '@/api/generated';
import { REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import { getCredentials } from '@/auth/credentials';
import { getBackoffDelay } from '@/lib/backoff';

import { dispatchServerEvent } from './serverEvents';

type EventResult<Name extends keyof ClientEvents> = ClientEventAcknowledgements[Name] extends
  { data: infer Data } | { error: ErrorResponse }
  ? Data
  : never;

interface SocketOptions {
  serverUrl: string;
  onConnect: () => void;
  onConnectionError: () => void;
}

export const useIsSocketConnected = create<boolean>(() => false);

let socket: Socket | null = null;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

export function openSocket({ serverUrl, onConnect, onConnectionError }: SocketOptions): void {
  const newSocket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (setAuth) => setAuth({ token: getCredentials()?.access }),
  });
  socket = newSocket;
  let refusalCount = 0;

  async function reconnectWithValidToken(): Promise<void> {
    // Any authenticated request refreshes an expired token, or signs out if the session has ended.
    await Promise.allSettled([getMe()]);
    if (socket === newSocket) {
      newSocket.connect();
    }
  }

  function handleConnectionLoss(): void {
    useIsSocketConnected.setState(false);
    // socket.io reconnects by itself after a network failure, but not after the server's refusal.
    if (!newSocket.active) {
      const delayMs = getBackoffDelay(refusalCount);
      refusalCount += 1;
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => void reconnectWithValidToken(), delayMs);
    }
  }

  newSocket.onAny(dispatchServerEvent);
  newSocket.on('connect', () => {
    refusalCount = 0;
    useIsSocketConnected.setState(true);
    onConnect();
  });
  newSocket.on('disconnect', handleConnectionLoss);
  newSocket.on('connect_error', () => {
    handleConnectionLoss();
    onConnectionError();
  });
}

export function closeSocket(): void {
  clearTimeout(reconnectTimer);
  socket?.off().offAny().disconnect();
  socket = null;
  useIsSocketConnected.setState(false);
}

/** Without this, a connection that died with the network stays open until the ping timeout. */
export function suspendSocket(): void {
  socket?.disconnect();
  clearTimeout(reconnectTimer);
}

/** Connects now, without waiting for the backoff. */
export function resumeSocket(): void {
  if (socket?.disconnected) {
    suspendSocket();
    socket.connect();
  }
}

/** Resolves with the acknowledgement's data. Never buffers: an outbox decides what is sent again. */
export async function emitClientEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): Promise<EventResult<Name>> {
  if (!socket?.connected) {
    throw new SocketDeliveryError(`Cannot emit ${name}: the socket is disconnected`);
  }
  const acknowledgement = (await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => {
      throw new SocketDeliveryError(`${name} was not acknowledged`);
    })) as { data: EventResult<Name> } | { error: ErrorResponse };
  if ('error' in acknowledgement) {
    throw new SocketRefusalError(acknowledgement.error);
  }
  return acknowledgement.data;
}
