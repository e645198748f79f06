import { WeighInsScreen } from './screens/WeighInsScreen';

export { DayWeightRow } from './components/DayWeightRow';
export { WeighInSheet } from './components/WeighInSheet';

export const weightScreens = { WeighIns: WeighInsScreen };
