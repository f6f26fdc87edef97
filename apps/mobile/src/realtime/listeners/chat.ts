import type { ServerEventListeners } from '../serverEvents';

export const chatListeners: ServerEventListeners = {};
