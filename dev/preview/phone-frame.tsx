import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';

import { getTimePart } from '@/domain/dates';
import { useColors } from '@/ui/theme';
import { sizes } from '@/ui/tokens';

import type { PreviewServices } from './create-preview-services';
import { ToastOverlay } from './toast-overlay';
import { useDragClickGuard } from './use-drag-click-guard';

interface PhoneFrameProps {
  services: PreviewServices;
  children: ReactNode;
}

export function PhoneFrame({ services, children }: PhoneFrameProps): ReactElement {
  const colors = useColors();
  const dragClickGuard = useDragClickGuard();
  const now = useSyncExternalStore(services.clock.addListener, services.clock.getNow);

  return (
    <main className="phone">
      <div className="phone-screen" {...dragClickGuard}>
        {children}
      </div>
      {/* CSS draws the time, so that no text query of a test finds it. */}
      <div
        className="status-bar"
        data-time={getTimePart(now.dateTime).replace(/^0/, '')}
        aria-hidden
      >
        <Wifi size={sizes.icon} color={colors.text} />
        <BatteryFull color={colors.text} />
      </div>
      <div className="home-indicator" />
      <ToastOverlay toastService={services.toast} />
    </main>
  );
}
