import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

/** The part of socket.io-client's Socket that the app uses. */
class FakeSocket {
  connected = false;
  active = false;
  private readonly emitter = new EventEmitter();

  constructor(private readonly options) {}

  get disconnected() {
    return !this.connected;
  }

  on(name, listener) {
    this.emitter.on(name, listener);
    return this;
  }

  onAny(listener) {
    return this.on('any', listener);
  }

  off() {
    this.emitter.removeAllListeners();
    return this;
  }

  offAny() {
    return this;
  }

  timeout() {
    return this;
  }

  connect() {
    this.active = true;
    this.options.auth(({ token }) => queueMicrotask(() => this.completeHandshake(token)));
  }

  disconnect() {
    this.close({ isReconnecting: false });
  }

  async emitWithAck(name, payload) {
    socketServer.receivedEvents.push({ name, payload });
    const handler = socketServer.handlers.get(name);
    return handler ? handler(payload) : { data: {} };
  }

  receive(name, payload) {
    this.emitter.emit('any', name, payload);
  }

  close({ isReconnecting }) {
    this.active = isReconnecting;
    if (this.connected) {
      this.connected = false;
      this.emitter.emit('disconnect');
    }
  }

  private completeHandshake(token) {
    if (!this.active || this.connected || !socketServer.isReachable) {
      return;
    }
    this.connected = socketServer.isTokenValid(token);
    this.active = this.connected;
    this.emitter.emit(this.connected ? 'connect' : 'connect_error');
  }
}

class FakeSocketServer {
  socket?: FakeSocket;
  isReachable = true;
  isTokenValid: (token: string) => boolean = () => true;
  handlers = new Map();
  receivedEvents: { name: string; payload: any }[] = [];

  createSocket(options) {
    this.socket = new FakeSocket(options);
    this.socket.connect();
    return this.socket;
  }

  /** `handler` returns the acknowledgement, `{data}` or `{error}`. If it throws, that is lost. */
  handle(name: string, handler: (payload: any) => unknown) {
    this.handlers.set(name, handler);
  }

  async emit(name: string, payload: unknown) {
    await act(async () => this.socket?.receive(name, payload));
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.socket?.close({ isReconnecting: true });
    } else if (this.socket?.active) {
      this.socket.connect();
    }
  }

  reset() {
    Object.assign(this, new FakeSocketServer(), { socket: undefined });
  }
}

export const socketServer = new FakeSocketServer();
