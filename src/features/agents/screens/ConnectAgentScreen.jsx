import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner, Button, DetailScreen } from '@/shared/components';
import { useDeviceStatus } from '@/shared/hooks';
import { ASSISTANTS } from '../assistants';
import { AssistantFields } from '../components/AssistantFields';
import { ConnectionStatusRow } from '../components/ConnectionStatusRow';
import { SetupSteps } from '../components/SetupSteps';
import { useAssistantForm } from '../hooks/useAssistantForm';
import { usePairing } from '../hooks/usePairing';

const SUBMIT_TITLES = { token: 'Create token', code: 'Get pairing code' };

function ProblemBanner({ errorMessage }) {
  const { isOnline } = useDeviceStatus();
  if (!isOnline)
    return <Banner tone="warning" icon={WifiOff} message="You’re offline. Go online to connect an agent." />;
  return errorMessage && <Banner tone="error" message={errorMessage} />;
}

function ChoiceStage({ requestPairing, isRequesting, errorMessage }) {
  const { control, choice, submit } = useAssistantForm(requestPairing);

  const footer = (
    <>
      <ProblemBanner errorMessage={errorMessage} />
      <Button title={SUBMIT_TITLES[choice.credential]} isBusy={isRequesting} onPress={submit} />
    </>
  );

  return (
    <DetailScreen title="Connect agent" footer={footer}>
      <AssistantFields control={control} choice={choice} />
    </DetailScreen>
  );
}

function SetupStage({ pairing, status, requestPairing, isRequesting, errorMessage, onDone }) {
  const { name, credential } = ASSISTANTS[pairing.choice.assistantId];

  const footer = (
    <>
      <ProblemBanner errorMessage={errorMessage} />
      <ConnectionStatusRow status={status} />
      <Button title="Done" variant={status === 'connected' ? 'primary' : 'secondary'} onPress={onDone} />
    </>
  );

  return (
    <DetailScreen title={`Connect ${credential ? name : 'agent'}`} footer={footer}>
      <SetupSteps
        pairing={pairing}
        isCodeAccepted={status !== 'awaitingCode'}
        isRenewing={isRequesting}
        onRenew={() => requestPairing(pairing.choice)}
      />
    </DetailScreen>
  );
}

export function ConnectAgentScreen({ navigation }) {
  const pairingState = usePairing();

  return pairingState.pairing ? (
    <SetupStage {...pairingState} onDone={navigation.goBack} />
  ) : (
    <ChoiceStage {...pairingState} />
  );
}
