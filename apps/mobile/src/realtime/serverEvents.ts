import type { ServerEvents } from '@/api/generated';

export type ServerEventName = keyof ServerEvents;

export type ServerEventListener<Name extends ServerEventName> = (
  payload: ServerEvents[Name],
) => void;

export type ServerEventListeners = { [Name in ServerEventName]?: ServerEventListener<Name> };

// Kept apart from the socket, which is replaced at each sign-in.
const subscriptions = new Set<ServerEventListeners>();

/** Returns a function that unsubscribes. */
export function subscribeToServerEvents(listeners: ServerEventListeners): () => void {
  subscriptions.add(listeners);
  return () => subscriptions.delete(listeners);
}

export function dispatchServerEvent<Name extends ServerEventName>(
  name: Name,
  payload: ServerEvents[Name],
): void {
  subscriptions.forEach((listeners) => listeners[name]?.(payload));
}
