export const weightScreens = {};
export function DayWeightRow() {
  return null;
}
