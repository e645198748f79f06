import { ensureDueReview } from './ensureDueReview.js';

export async function runReview(_data, context) {
  return { review: await ensureDueReview(context) };
}
