/** The part of `WebSocket` that the app uses. It subscribes on the first message, as the server does. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  private isSubscribed = false;

  constructor(isReachable: boolean) {
    void Promise.resolve().then(() => (isReachable ? this.onopen?.() : this.close()));
  }

  send(): void {
    this.isSubscribed = true;
    this.onmessage?.({ data: '{"type":"subscribed"}' });
  }

  signalChange(): void {
    if (this.isSubscribed) {
      this.onmessage?.({ data: '{"type":"changed"}' });
    }
  }

  close(): void {
    this.isSubscribed = false;
    this.onclose?.({ code: 1006 });
  }
}
