import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ExportScreen } from './screens/ExportScreen';
import { GoalScreen } from './screens/GoalScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  Goal: GoalScreen,
  Export: ExportScreen,
  DeleteAccount: DeleteAccountScreen,
};
