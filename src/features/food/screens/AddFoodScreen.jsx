import { upperFirst } from 'es-toolkit';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Zap from 'lucide-react-native/icons/zap';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Chip, DetailScreen } from '@/shared/components';
import { layoutStyles, sizes, spacing } from '@/shared/theme';
import { AddFoodSheets } from '../components/AddFoodSheets';
import { DraftList } from '../components/DraftList';
import { MealTimeButton } from '../components/MealTimeButton';
import { QuickAddCard } from '../components/QuickAddCard';
import { SearchBar } from '../components/SearchBar';
import { SearchResults } from '../components/SearchResults';
import { Suggestions } from '../components/Suggestions';
import { useAddFood } from '../hooks/useAddFood';

export function AddFoodScreen({ navigation }) {
  const addFood = useAddFood();
  const { query, mode, meal, savedFoods, database, primaryAction, openSheet } = addFood;
  const scrollRef = useRef(null);
  const name = query.items[0]?.name ?? '';
  const sectionProps = { meal, savedFoods, onOpenFood: (food) => openSheet({ type: 'food', food }) };
  const openQuickAdd = (values) => openSheet({ type: 'quickAdd', values });

  function handleChangeText(text) {
    addFood.setText(text);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  // A draft still has its amounts and its other foods to log, so the form returns to it.
  function openFoodForm(foodName) {
    navigation.navigate('FoodForm', {
      ...meal.fields,
      prefill: { name: upperFirst(foodName) },
      returnsOnSave: mode === 'draft',
    });
  }

  const manualActions = (
    <View style={styles.manualActions}>
      <Chip icon={Zap} title="Quick add" onPress={() => openQuickAdd({ name: upperFirst(name) })} />
      <Chip icon={SquarePen} title="Create a food" onPress={() => openFoodForm(name)} />
    </View>
  );

  return (
    <DetailScreen
      title="Add food"
      isScrollable={false}
      actions={<MealTimeButton meal={meal} />}
      footer={primaryAction && <Button {...primaryAction} />}
    >
      <SearchBar meal={meal} text={addFood.text} onChangeText={handleChangeText} />
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {mode === 'suggestions' && (
          <>
            {manualActions}
            <Suggestions {...sectionProps} />
          </>
        )}
        {mode === 'results' && (
          <>
            <SearchResults name={name} database={database} {...sectionProps} />
            {manualActions}
          </>
        )}
        {mode === 'draft' && (
          <DraftList
            rows={addFood.draft.rows}
            notice={database.notice}
            alternativeAction={addFood.alternativeAction}
            onOpenSheet={openSheet}
            onCreateFood={openFoodForm}
          />
        )}
        {mode === 'quickAdd' && <QuickAddCard {...query.quickAdd} onAddDetails={() => openQuickAdd(query.quickAdd)} />}
      </ScrollView>
      <AddFoodSheets {...addFood} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: sizes.primaryButton },
  manualActions: { ...layoutStyles.row, flexWrap: 'wrap' },
});
