export { EntryAmountSheet } from './components/EntryAmountSheet';

export const foodScreens = {};
