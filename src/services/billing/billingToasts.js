export const BILLING_TOASTS = {
  purchaseFailed: {
    type: 'error',
    title: "The purchase didn't go through",
    message: 'Nothing has changed. Check your connection and try again.',
  },
  restoreFailed: {
    type: 'error',
    title: "Your purchase couldn't be restored",
    message: 'Nothing has changed. Check your connection and try again.',
  },
  unverified: {
    type: 'error',
    title: "The store couldn't confirm the purchase",
    message: "Tap Restore purchase in a moment. You won't be charged twice.",
  },
  unlocked: {
    type: 'success',
    title: 'Pro is unlocked',
    message: 'Every export is yours to keep.',
  },
  withdrawn: {
    type: 'info',
    title: 'Pro is no longer active',
    message: 'The store no longer lists the purchase for this account.',
  },
  saveFailed: {
    type: 'error',
    title: "Pro couldn't be saved for offline use",
    message: 'Free some space on this device. Your purchase is safe.',
  },
};
