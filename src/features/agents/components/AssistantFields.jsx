import { chunk } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { Card, FieldFrame, FormChoice, FormField } from '@/shared/components';
import { colors, layoutStyles, radius, sizes, spacing, textStyles } from '@/shared/theme';
import { ACCESS_LEVELS } from '../agentLabels';
import { ASSISTANTS } from '../assistants';

const ASSISTANT_ID_ROWS = chunk(Object.keys(ASSISTANTS), 2);
const ACCESS_OPTIONS = Object.entries(ACCESS_LEVELS).map(([value, { label }]) => ({ value, label }));
const CREDENTIAL_OPTIONS = [
  { value: 'token', label: 'Token' },
  { value: 'code', label: 'OAuth' },
];

function AssistantOption({ name, isSelected, onSelect }) {
  const Icon = isSelected ? CircleCheck : Circle;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tint={isSelected ? colors.accent : null}
      style={styles.option}
      onPress={onSelect}
    >
      <Icon size={sizes.smallIcon} color={isSelected ? colors.accent : colors.textTertiary} />
      <Text style={[textStyles.bodyStrong, layoutStyles.fill]}>{name}</Text>
    </Card>
  );
}

/** `control` and `choice` are those of `useAssistantForm`. */
export function AssistantFields({ control, choice }) {
  const { field } = useController({ control, name: 'assistantId' });
  const isCustom = ASSISTANTS[choice.assistantId].credential === null;

  return (
    <>
      <FieldFrame label="Assistant">
        <View role="radiogroup" aria-label="Assistant" style={layoutStyles.stack}>
          {ASSISTANT_ID_ROWS.map((ids) => (
            <View key={ids[0]} style={styles.row}>
              {ids.map((id) => (
                <AssistantOption
                  key={id}
                  name={ASSISTANTS[id].name}
                  isSelected={id === choice.assistantId}
                  onSelect={() => field.onChange(id)}
                />
              ))}
            </View>
          ))}
        </View>
      </FieldFrame>
      <FormChoice
        control={control}
        name="access"
        label="Access"
        options={ACCESS_OPTIONS}
        hint={ACCESS_LEVELS[choice.access].description}
      />
      {isCustom && (
        <FormChoice control={control} name="credential" label="Signs in with" options={CREDENTIAL_OPTIONS} />
      )}
      {choice.hasNameField && (
        <FormField control={control} name="label" label="Name" selectTextOnFocus returnKeyType="done" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    ...layoutStyles.row,
    flex: 1,
    minHeight: sizes.primaryButton,
    padding: spacing.sm + spacing.xs,
    borderRadius: radius.row,
  },
});
