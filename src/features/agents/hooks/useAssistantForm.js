import { agentAccessSchema, nameInputSchema } from '@plateline/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/shared/hooks';
import { ASSISTANTS } from '../assistants';

// The name and the credential are fields only for an assistant that does not determine them.
function applyAssistantDefaults(values) {
  const { name, credential } = ASSISTANTS[values.assistantId];
  return credential ? { ...values, label: name, credential } : values;
}

const choiceSchema = z.preprocess(
  applyAssistantDefaults,
  z.object({
    assistantId: z.enum(Object.keys(ASSISTANTS)),
    label: nameInputSchema,
    access: agentAccessSchema,
    credential: z.enum(['token', 'code']),
  }),
);

export function useAssistantForm(onSubmit) {
  const defaultValues = { assistantId: 'claude', label: 'My agent', access: 'write', credential: 'token' };
  const { control, submit } = useSchemaForm({ schema: choiceSchema, defaultValues, onSubmit });
  return { control, submit, choice: applyAssistantDefaults(useWatch({ control })) };
}
