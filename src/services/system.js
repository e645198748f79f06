import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Share } from 'react-native';

export const system = {
  copyText: setStringAsync,
  shareText: (message) => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  /** Android only. Without this permission, Android 12 and later may deliver a scheduled notification late. */
  openExactAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
