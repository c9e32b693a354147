/** What the user reads after a purchase or a restore, on the Paywall and in Settings. */
export const STORE_MESSAGES = {
  purchased: 'Welcome to Pro. Everything is unlocked.',
  pending: 'Your purchase is waiting for approval. Pro unlocks as soon as the store confirms it.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  refused: 'The store couldn’t complete the purchase. You haven’t been charged.',
  restored: 'Pro is restored. Welcome back.',
  nothingToRestore: 'No earlier purchase was found for this store account.',
  unreachable: 'The store can’t be reached right now. Check your connection and try again.',
};
