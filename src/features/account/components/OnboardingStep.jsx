import { Text } from 'react-native';
import { ProgressBar, Screen } from '@/shared/components';
import { useBackButton } from '@/shared/hooks';
import { textStyles } from '@/shared/theme';

const STEP_COUNT = 4;

export function OnboardingStep({ stepNumber, introduction, onBack, children, ...screenProps }) {
  useBackButton(onBack);

  return (
    <Screen onBack={onBack} {...screenProps}>
      <ProgressBar label={`Step ${stepNumber} of ${STEP_COUNT}`} ratio={stepNumber / STEP_COUNT} />
      <Text style={textStyles.secondary}>{introduction}</Text>
      {children}
    </Screen>
  );
}
