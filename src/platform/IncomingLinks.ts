/** The `procapp://` URLs that other apps, such as the phone's camera, open. */
export interface IncomingLinks {
  /** The URL that launched the app. Every call resolves with it again. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the URLs that arrive while the app runs, until the returned function is called. */
  subscribe(listener: (url: string) => void): () => void;
}
