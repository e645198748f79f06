import { FormField } from '@/shared/components';

export function TargetFields({ control }) {
  return (
    <>
      <FormField control={control} name="kcal" label="Daily calories" unit="kcal" inputMode="numeric" />
      <FormField control={control} name="proteinG" label="Daily protein" unit="g" inputMode="numeric" />
    </>
  );
}
