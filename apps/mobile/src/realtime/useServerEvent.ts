import { useEffect, useEffectEvent } from 'react';

import {
  type ServerEventListener,
  type ServerEventName,
  subscribeToServerEvents,
} from './serverEvents';

export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: ServerEventListener<Name>,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToServerEvents({ [name]: handleEvent }), [name]);
}
