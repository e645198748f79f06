import { ensureDueReview } from './ensureDueReview.js';

// Longer than a Firestore transaction can last, which bounds the time from a review's `createdAt` to its commit.
const MAX_COMMIT_DELAY_MS = 5 * 60 * 1000;

/**
 * Resolves to the result of `read()` as it is after the due review, so that targets adapt also for a user who never
 * opens the app. The review nearly always exists already, so `read` runs in parallel, and again only for a new review.
 */
export async function readAfterDueReview(context, read) {
  const startMs = context.clock.now().getTime();
  const [result, review] = await Promise.all([read(), ensureDueReview(context, context.profile)]);
  const isReviewNew = review !== null && Date.parse(review.createdAt) > startMs - MAX_COMMIT_DELAY_MS;
  return isReviewNew ? read() : result;
}
