import { FormField } from '@/shared/components';

/** The field `time` of a schema form. The decimal keypad is enough, since "830" and "8.30" both read as 08:30. */
export function TimeField({ form, ...fieldProps }) {
  return (
    <FormField
      control={form.control}
      name="time"
      label="Time"
      inputMode="decimal"
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}
