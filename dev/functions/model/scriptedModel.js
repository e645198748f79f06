import { answerCoachPrompt } from './coachScript.js';
import { createModelFromScript } from './modelFromScript.js';
import { rewordReviewPrompt } from './reviewScript.js';

/** A language model for the `ai` package that answers from scripts, without a provider. */
export function createScriptedModel() {
  return createModelFromScript(({ prompt, tools }) => (tools ? answerCoachPrompt(prompt) : rewordReviewPrompt(prompt)));
}
