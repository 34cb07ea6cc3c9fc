import type { ApiTransport } from '@/core/services';

import type { Clock } from './engine-context';

const POLL_INTERVAL_MS = 60_000;
const DISCONNECTED_POLL_INTERVAL_MS = 5000;
const SUBSCRIBE_TIMEOUT_MS = 15_000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

export interface LiveUpdates {
  /** Pulls and restarts the poll interval. */
  pull: () => Promise<void>;
  stop: () => void;
}

interface LiveUpdatesOptions {
  clock: Clock;
  transport: ApiTransport;
  token: string;
  pull: () => Promise<boolean>;
}

/**
 * Pulls now, on each WebSocket signal, and periodically because a signal can be lost. Each periodic pull also
 * reconnects a closed socket.
 */
export function startLiveUpdates({ clock, transport, token, pull }: LiveUpdatesOptions): LiveUpdates {
  let socket: WebSocket | null = null;
  let isSubscribed = false;
  let isStopped = false;
  let cancelPoll = (): void => {};
  let cancelSubscribeTimeout = (): void => {};

  function schedulePoll(delayMs: number): void {
    cancelPoll();
    if (!isStopped) {
      cancelPoll = clock.startTimer(poll, delayMs);
    }
  }

  async function pullAndSchedulePoll(): Promise<void> {
    const isPulled = await pull();
    schedulePoll(isPulled && isSubscribed ? POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS);
  }

  function poll(): void {
    socket ??= openSocket();
    void pullAndSchedulePoll();
  }

  function closeSocket(): void {
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = null;
    isSubscribed = false;
    cancelSubscribeTimeout();
  }

  function openSocket(): WebSocket {
    const newSocket = transport.createSocket(`${transport.serverUrl.replace(/^http/, 'ws')}/ws`);
    cancelSubscribeTimeout = clock.startTimer(closeSocket, SUBSCRIBE_TIMEOUT_MS);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token }));
    // The first message is `subscribed` and each later one `changed`; all of them call for a pull.
    newSocket.onmessage = () => {
      isSubscribed = true;
      cancelSubscribeTimeout();
      void pullAndSchedulePoll();
    };
    newSocket.onclose = ({ code }) => {
      closeSocket();
      if (code === CLOSE_CODE_UNAUTHORIZED) {
        // The pull's 401 says whether the token expired or the device was signed out.
        void pullAndSchedulePoll();
      } else {
        schedulePoll(DISCONNECTED_POLL_INTERVAL_MS);
      }
    };
    return newSocket;
  }

  poll();
  return {
    pull: pullAndSchedulePoll,
    stop() {
      isStopped = true;
      cancelPoll();
      closeSocket();
    },
  };
}
