/** The app's process and its links to the rest of the system. */
export interface Application {
  /** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrl(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}
