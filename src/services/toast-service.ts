/** The system draws toasts outside the app's screens, so `message` never names a substance. */
export interface ToastService {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}
