import { useFormState, useWatch } from 'react-hook-form';
import { FieldFrame, FieldRow, FormChoice, FormField } from '@/shared/components';
import { MacroFields } from './MacroFields';

const BASIS_OPTIONS = [
  { value: '100g', label: 'Per 100 g' },
  { value: 'serving', label: 'Per serving' },
];

export function FoodFields({ control }) {
  const { errors, defaultValues } = useFormState({ control });
  const basis = useWatch({ control, name: 'basis' });

  return (
    <>
      <FormField autoFocus={defaultValues.name === ''} control={control} name="name" label="Name" />
      <FormField control={control} name="brand" label="Brand" placeholder="Optional" autoCapitalize="words" />
      <FormChoice control={control} name="basis" label="The values are" options={BASIS_OPTIONS} />
      <FieldRow>
        <FormField control={control} name="kcal" label="Calories" inputMode="decimal" unit="kcal" />
        <FormField
          control={control}
          name="servingG"
          label="Serving size"
          inputMode="decimal"
          unit="g"
          hint={basis === 'serving' ? undefined : 'Optional'}
        />
      </FieldRow>
      <FieldFrame hint="Leave a macro empty if you don’t know it." error={errors.macros?.message}>
        <MacroFields control={control} />
      </FieldFrame>
    </>
  );
}
