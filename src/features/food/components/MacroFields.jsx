import { FieldRow, FormField } from '@/shared/components';
import { MACRO_LABELS } from '../nutrientInputs';

export function MacroFields({ control }) {
  return (
    <FieldRow>
      {Object.entries(MACRO_LABELS).map(([name, label]) => (
        <FormField key={name} control={control} name={name} label={label} inputMode="decimal" unit="g" />
      ))}
    </FieldRow>
  );
}
