import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { setAppLock } from '@/db/settings';
import { useServices } from '@/services/services-context';
import { useRuntime } from '@/state/runtime-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useSettings } from '@/state/use-settings';
import { SwitchRow } from '@/ui/switch-row';

export function AppLockRow(): ReactElement {
  const { appLock } = useRuntime();
  const { toast } = useServices();
  const { appLockOn } = useSettings();
  const saveAppLock = useDatabaseMutation(setAppLock);

  async function changeAppLock(isOn: boolean): Promise<void> {
    const result = await appLock.authenticateUser(isOn ? 'Turn on app lock' : 'Turn off app lock');
    if (result === 'noPasscode' && isOn) {
      toast.showError('Set a phone passcode first');
    } else if (result !== 'rejected') {
      saveAppLock(isOn);
    }
  }

  return (
    <SwitchRow
      icon={Lock}
      title="App lock"
      value={appLockOn}
      onChange={(isOn) => void changeAppLock(isOn)}
    />
  );
}
