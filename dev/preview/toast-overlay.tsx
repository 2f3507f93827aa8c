import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';

import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes } from '@/ui/tokens';

import type { FakeToastService, Toast } from '../stand-ins/fake-toast-service';

const TOAST_DURATION_MS = 2500;

export function ToastOverlay({ toastService }: { toastService: FakeToastService }): ReactElement {
  const colors = useColors();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => toastService.addListener(setToast), [toastService]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <div className="toast-region" role="status">
      {toast !== null && (
        <div className="toast">
          {toast.kind === 'success' ? (
            <Check size={sizes.icon} color={colors.success} />
          ) : (
            <X size={sizes.icon} color={colors.danger} />
          )}
          <Text variant="bodyStrong">{toast.message}</Text>
        </div>
      )}
    </div>
  );
}
