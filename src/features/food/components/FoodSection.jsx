import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton, Section } from '@/shared/components';
import { colors } from '@/shared/theme';
import { FoodRow } from './FoodRow';

// A write settles sooner than the second tap of a double tap arrives, and this button stays on screen.
const DOUBLE_TAP_MS = 500;

function LogButton({ food, isLogged, onLog }) {
  const handlePress = useDebouncedCallback(onLog, DOUBLE_TAP_MS, { leading: true, trailing: false });

  return (
    <IconButton
      icon={isLogged ? Check : Plus}
      label={isLogged ? `Log ${food.name} again` : `Log ${food.name}`}
      variant={isLogged ? 'primary' : 'outlined'}
      color={colors.accent}
      onPress={handlePress}
    />
  );
}

/** Lists `foods` at their usual amounts. A row opens its food, and its "+" logs it into `meal`. */
export function FoodSection({ title, foods, meal, savedFoods, onOpenFood, onLog }) {
  function handleLog(food, amount) {
    onLog?.(food);
    return meal.logFoods([{ food, amount }]);
  }

  if (foods.length === 0) return null;

  return (
    <Section title={title}>
      {foods.map((food) => {
        const amount = savedFoods.getUsualAmount(food);
        const isLogged = meal.entries.some(({ foodId }) => foodId === food.id);
        const logButton = <LogButton food={food} isLogged={isLogged} onLog={() => handleLog(food, amount)} />;
        return (
          <FoodRow key={food.id} food={food} amount={amount} accessory={logButton} onPress={() => onOpenFood(food)} />
        );
      })}
    </Section>
  );
}
