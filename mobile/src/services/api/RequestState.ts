export interface RequestState {
  isLoading: boolean;
  /** The failure of the latest request, or null. */
  error: unknown;
  /** Repeats the request that failed. */
  retryRequest(): void;
}
