import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Button, MessageCard } from '@/shared/components';
import { useSingleFlight } from '@/shared/hooks';
import { useServices } from '@/shared/state';
import { useCreateJournal } from '../hooks/useCreateJournal';
import { OnboardingStep } from './OnboardingStep';

export function HealthStep({ answers, onBack }) {
  const { healthStore } = useServices();
  const createJournal = useCreateJournal();

  // A refused permission still stores the choice; Today then explains why nothing is shared.
  const finishOnboarding = useSingleFlight(async (healthSync) => {
    if (healthSync) await healthStore.requestPermission();
    await createJournal({ ...answers, healthSync });
  });

  const buttons = (
    <>
      <Button title="Connect" onPress={() => finishOnboarding(true)} />
      <Button title="Not now" variant="secondary" onPress={() => finishOnboarding(false)} />
    </>
  );

  return (
    <OnboardingStep
      stepNumber={4}
      title="Health sync"
      introduction="This is optional, and you can switch it in Settings."
      footer={buttons}
      onBack={onBack}
    >
      <MessageCard
        icon={HeartPulse}
        title="Keep your weight in one place"
        message="Plateline saves your weigh-ins to your phone’s health app and brings in those from a smart scale. It reads and writes body weight only."
      />
    </OnboardingStep>
  );
}
