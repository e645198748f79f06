import { lowerFirst } from 'es-toolkit';

/** The stand-in's rewording of a review's change. The last message of `prompt` is the JSON that the review sends. */
export function rewordReviewPrompt(prompt) {
  const { change } = JSON.parse(prompt.at(-1).content[0].text);
  return `For the week ahead: ${lowerFirst(change)}`;
}
