export interface Network {
  /** Reports the current state, then every change. Returns the function that ends the subscription. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
