import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { StyleSheet, Text, View } from 'react-native';
import { Banner, Pill } from '@/shared/components';
import { useServices } from '@/shared/state';
import { colors, layoutStyles, radius, spacing, textStyles } from '@/shared/theme';
import { ACCESS_LEVELS } from '../agentLabels';
import { ASSISTANTS } from '../assistants';
import { PairingCodeBox } from './PairingCodeBox';
import { SnippetBox } from './SnippetBox';

const DISC_SIZE = spacing.lg + spacing.xs;

function listSetupSteps({ choice, token }, agentOrigin) {
  const urls = { mcpUrl: `${agentOrigin}/mcp`, openApiUrl: `${agentOrigin}/v1/openapi.json` };
  return [
    ...ASSISTANTS[choice.assistantId].listSteps({ ...urls, token }),
    { text: `Start a new chat and try “${ACCESS_LEVELS[choice.access].examplePrompt}”` },
  ];
}

export function SetupSteps({ pairing, isCodeAccepted, isRenewing, onRenew }) {
  const { urls } = useServices();
  const { token, code, expiresAt } = pairing;

  return (
    <>
      {token && (
        <Banner tone="warning" icon={KeyRound} message="Your token is shown only once. Treat it like a password." />
      )}
      {listSetupSteps(pairing, urls.agentOrigin).map(({ text, snippet, hasPairingCode }, index) => (
        <View key={text} style={styles.step}>
          <View style={styles.disc}>
            <Text style={textStyles.secondaryStrong}>{index + 1}</Text>
          </View>
          <View style={styles.content}>
            <Text style={textStyles.body}>{text}</Text>
            {snippet && <SnippetBox {...snippet} />}
            {hasPairingCode && isCodeAccepted && <Pill icon={Check} text="Code accepted" color={colors.accent} />}
            {hasPairingCode && !isCodeAccepted && (
              <PairingCodeBox code={code} expiresAt={expiresAt} isRenewing={isRenewing} onRenew={onRenew} />
            )}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm + spacing.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceTop,
  },
  content: { ...layoutStyles.stack, flex: 1, paddingTop: (DISC_SIZE - textStyles.body.lineHeight) / 2 },
});
