import type { ToastService } from '@/services/toast-service';

import { ListenerSet } from './listener-set';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export class FakeToastService implements ToastService {
  /** Every message shown so far, oldest first. */
  readonly messages: string[] = [];
  private readonly listeners = new ListenerSet<Toast>();

  showSuccess = (message: string): void => this.showToast({ kind: 'success', message });

  showError = (message: string): void => this.showToast({ kind: 'error', message });

  addListener = this.listeners.addListener;

  private showToast(toast: Toast): void {
    this.messages.push(toast.message);
    this.listeners.notifyListeners(toast);
  }
}
