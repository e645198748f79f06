const CONFIRMED_NOTICE = { tone: 'info', message: 'Subscription confirmed. Unlocking the coach…' };

/** Returns undefined for 'cancelled', which needs no explanation. */
export function getCheckoutNotice(outcome, storeName) {
  const noticesByOutcome = {
    trial: CONFIRMED_NOTICE,
    active: CONFIRMED_NOTICE,
    pending: { tone: 'info', message: 'Your payment is waiting for approval. The coach unlocks once it goes through.' },
    none: { tone: 'info', message: `No active subscription was found in ${storeName}.` },
    expired: { tone: 'warning', message: 'That subscription has ended. Subscribe again to use the coach.' },
    unconfirmed: {
      tone: 'warning',
      message: 'Your purchase couldn’t be confirmed yet. Tap Restore in a moment; you won’t be charged twice.',
    },
    otherAccount: {
      tone: 'error',
      message: 'This subscription belongs to another Plateline account. Sign in to that account to use it.',
    },
    purchaseFailed: { tone: 'error', message: 'The purchase didn’t go through. Try again.' },
    restoreFailed: { tone: 'error', message: `Couldn’t check your purchases with ${storeName}. Try again.` },
  };
  return noticesByOutcome[outcome];
}
