import { useState } from 'react';
import { BodyStep } from '../components/BodyStep';
import { GoalStep } from '../components/GoalStep';
import { HealthStep } from '../components/HealthStep';
import { TargetsStep } from '../components/TargetsStep';

const STEPS = [BodyStep, GoalStep, TargetsStep, HealthStep];

export function OnboardingScreen() {
  const [stepIndex, setStepIndex] = useState(0);
  // One `{ values, texts }` per submitted step. Submitting a step drops the later ones, whose defaults depend on it.
  const [submissions, setSubmissions] = useState([]);
  const earlierSubmissions = submissions.slice(0, stepIndex);
  const Step = STEPS[stepIndex];

  function handleContinue(values, texts) {
    setSubmissions([...earlierSubmissions, { values, texts }]);
    setStepIndex(stepIndex + 1);
  }

  return (
    <Step
      answers={Object.assign({}, ...earlierSubmissions.map(({ values }) => values))}
      texts={submissions[stepIndex]?.texts}
      onContinue={handleContinue}
      onBack={() => setStepIndex(stepIndex - 1)}
    />
  );
}
