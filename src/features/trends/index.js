export { TrendsScreen } from './screens/TrendsScreen';
