import { formatNumber, parseFoodQuery } from '@plateline/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatFoodCount, formatTotalKcal } from '../foodLabels';
import { useDatabaseSearch } from './useDatabaseSearch';
import { useDraft } from './useDraft';
import { useMeal } from './useMeal';
import { useSavedFoods } from './useSavedFoods';

function getMode({ quickAdd, items }) {
  if (quickAdd) return 'quickAdd';
  if (items.length === 0) return 'suggestions';
  return items.some(({ quantity }) => quantity) ? 'draft' : 'results';
}

/** The state of Add food. `mode` says what the typed text is, and `sheet` is null or `{ type, ...its subject }`. */
export function useAddFood() {
  const [text, setText] = useState('');
  // The text that the user chose to search for as a name although it reads as an amount, such as "7 up".
  const [literalText, setLiteralText] = useState(null);
  const [sheet, setSheet] = useState(null);
  const query = text === literalText ? { items: [{ name: text.trim() }] } : parseFoodQuery(text);
  const mode = getMode(query);

  const meal = useMeal();
  const savedFoods = useSavedFoods(meal);
  const database = useDatabaseSearch(query.items.map(({ name }) => name));
  const draft = useDraft({ items: mode === 'draft' ? query.items : [], savedFoods, database });

  function openSheet(nextSheet) {
    // A sheet moves above the keyboard only for a field of its own.
    Keyboard.dismiss();
    setSheet(nextSheet);
  }

  function getDraftAction({ rows }) {
    const title = `Log ${formatFoodCount(rows.length)}`;
    if (rows.some(({ food, error }) => !food || error)) return { title, disabled: true };

    const unweighedRow = rows.find(({ amount }) => !amount);
    if (unweighedRow)
      return { title: 'Set the amount', onPress: () => openSheet({ type: 'draftAmount', row: unweighedRow }) };
    return { title: `${title} · ${formatTotalKcal(rows)} kcal`, onPress: () => meal.finishWithFoods(rows) };
  }

  function getQuickAddAction({ kcal, error }) {
    if (error) return { title: 'Log calories', disabled: true };
    return { title: `Log ${formatNumber(kcal)} kcal`, onPress: () => meal.finishWithQuickAdd({ kcal }) };
  }

  function getPrimaryAction() {
    if (mode === 'draft') return getDraftAction(draft);
    if (mode === 'quickAdd') return getQuickAddAction(query.quickAdd);
    if (meal.entries.length === 0) return null;
    return { title: `Done · ${formatFoodCount(meal.entries.length)} logged`, onPress: meal.finishVisit };
  }

  return {
    text,
    setText,
    searchLiterally: () => setLiteralText(text),
    query,
    mode,
    meal,
    savedFoods,
    database,
    draft,
    primaryAction: getPrimaryAction(),
    sheet,
    openSheet,
    closeSheet: () => setSheet(null),
  };
}
