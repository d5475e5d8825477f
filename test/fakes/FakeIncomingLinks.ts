import type { IncomingLinks } from '../../src/platform/IncomingLinks';

export class FakeIncomingLinks implements IncomingLinks {
  private readonly listeners = new Set<(url: string) => void>();

  constructor(public initialUrl: string | null = null) {}

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** As on a phone, a URL that arrives while nothing is subscribed is dropped. */
  emitUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
