import { toast } from 'burnt';

import type { ToastService } from '@/services/toast-service';

const SUCCESS_DURATION_SECONDS = 2;
const ERROR_DURATION_SECONDS = 4;

// Android shows only `title`, so it carries the whole message.
export function createToastAdapter(): ToastService {
  return {
    showSuccess: (message) => {
      toast({ title: message, preset: 'done', duration: SUCCESS_DURATION_SECONDS });
    },
    showError: (message) => {
      toast({ title: message, preset: 'error', duration: ERROR_DURATION_SECONDS });
    },
  };
}
