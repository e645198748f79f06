import { formatMissingUnit } from '../foodLabels';
import { LogFoodSheet } from './LogFoodSheet';
import { MatchSheet } from './MatchSheet';
import { PortionSheet } from './PortionSheet';
import { QuickAddSheet } from './QuickAddSheet';

function DraftAmountSheet({ row, draft, meal, savedFoods, onClose }) {
  const isOnlyRow = draft.rows.length === 1;

  async function handleSubmit({ amount, time }) {
    if (isOnlyRow) {
      await meal.finishWithFoods([{ food: row.food, amount }], time);
    } else if (await meal.changeTime(time)) {
      draft.chooseAmount(row, amount);
      onClose();
    }
  }

  return (
    <PortionSheet
      food={row.food}
      initialAmount={row.amount ?? savedFoods.getUsualAmount(row.food)}
      initialTime={meal.fields.time}
      notice={row.missingUnit === undefined ? null : formatMissingUnit(row.missingUnit)}
      submitTitle={isOnlyRow ? 'Log' : 'Use this amount'}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}

/** Renders the open sheet of Add food. The props are the result of `useAddFood`. */
export function AddFoodSheets({ sheet, draft, meal, savedFoods, closeSheet }) {
  function handleSelectMatch(food) {
    draft.chooseFood(sheet.row, food);
    closeSheet();
  }

  switch (sheet?.type) {
    case 'food':
      return <LogFoodSheet food={sheet.food} meal={meal} onClose={closeSheet} />;
    case 'quickAdd':
      return (
        <QuickAddSheet
          initialValues={{ ...sheet.values, time: meal.fields.time }}
          submitTitle="Log"
          onSubmit={meal.finishWithQuickAdd}
          onClose={closeSheet}
        />
      );
    case 'draftAmount':
      return (
        <DraftAmountSheet row={sheet.row} draft={draft} meal={meal} savedFoods={savedFoods} onClose={closeSheet} />
      );
    case 'draftMatch':
      // The current row gains the database's candidates when they arrive.
      return (
        <MatchSheet
          row={draft.rows[sheet.row.index] ?? sheet.row}
          getUsualAmount={savedFoods.getUsualAmount}
          onSelect={handleSelectMatch}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
