import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSingleFlight } from './useSingleFlight';

/**
 * react-hook-form's `useForm`, validated by a zod schema, plus `submit`, which calls
 * `onSubmit(parsedValues, fieldTexts)` once however often it is triggered.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const submit = useSingleFlight(() => form.handleSubmit((values) => onSubmit(values, form.getValues()))());
  return { ...form, submit };
}
