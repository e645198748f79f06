import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSingleFlight } from './useSingleFlight';

/**
 * react-hook-form's `useForm`, validated by a zod schema, plus `submit`, which passes the parsed values to `onSubmit`
 * once however often it is triggered.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const submit = useSingleFlight(() => form.handleSubmit((values) => onSubmit(values))());
  return { ...form, submit };
}
