export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls `listener` when connectivity changes. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
