export const foodScreens = {};
export function EntryAmountSheet() {
  return null;
}
