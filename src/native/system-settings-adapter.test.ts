import { Linking } from 'react-native';

import { createSystemSettingsAdapter } from './system-settings-adapter';

it("opens Android's exact alarm setting through its intent", async () => {
  await createSystemSettingsAdapter().openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
