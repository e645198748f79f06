import Barcode from 'lucide-react-native/icons/barcode';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Banner, Button, DetailScreen, DiscardSheet, IconButton, LoadingIndicator } from '@/shared/components';
import { useRecord } from '@/shared/hooks';
import { colors } from '@/shared/theme';
import { FoodFields } from '../components/FoodFields';
import { LogFoodSheet } from '../components/LogFoodSheet';
import { formatBarcode } from '../foodLabels';
import { useFoodForm } from '../hooks/useFoodForm';
import { useMeal } from '../hooks/useMeal';

function formatBarcodeNotice(barcode, isUnknown) {
  const status = isUnknown ? 'isn’t in the food database' : 'is saved with this food';
  return `Barcode ${formatBarcode(barcode)} ${status}. Copy the label once and the next scan will find it.`;
}

function FoodEditor({ initialFood, barcode, isBarcodeUnknown, prefill, returnsOnSave }) {
  // Kept from the first render, so that a deletion does not turn the screen into a form for a new food.
  const [food] = useState(initialFood);
  const meal = useMeal();
  const { form, discardGuard, savedFood, deleteFood, leaveWithoutLogging } = useFoodForm({
    food,
    barcode: food?.barcode ?? barcode,
    prefill,
    returnsOnSave,
  });

  return (
    <DetailScreen
      title={food ? 'Edit food' : 'New food'}
      actions={food && <IconButton icon={Trash} label="Delete food" color={colors.danger} onPress={deleteFood} />}
      footer={<Button title="Save food" onPress={form.submit} />}
    >
      {barcode && <Banner icon={Barcode} message={formatBarcodeNotice(barcode, isBarcodeUnknown)} />}
      {prefill?.kcal !== undefined && (
        <Banner tone="warning" message="These values were read from your photo. Check them against the label." />
      )}
      <FoodFields control={form.control} />
      {savedFood && (
        <LogFoodSheet food={savedFood} meal={meal} isEditable={false} onClose={() => leaveWithoutLogging(savedFood)} />
      )}
      <DiscardSheet guard={discardGuard} />
    </DetailScreen>
  );
}

/** With `returnsOnSave` in the route's params, saving goes back instead of opening the portion editor. */
export function FoodFormScreen({ route: { params = {} } }) {
  const { record: food, isLoading } = useRecord('foods', params.foodId);

  if (isLoading) {
    return (
      <DetailScreen title="Edit food">
        <LoadingIndicator />
      </DetailScreen>
    );
  }
  return <FoodEditor initialFood={food} {...params} />;
}
