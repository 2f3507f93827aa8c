import type { AppLifecycleService, AppLifecycleState } from '@/services/app-lifecycle-service';

import { ListenerSet } from './listener-set';

export class FakeAppLifecycleService implements AppLifecycleService {
  private readonly listeners = new ListenerSet<AppLifecycleState>();
  private state: AppLifecycleState = 'active';

  getState = (): AppLifecycleState => this.state;

  addListener = this.listeners.addListener;

  setState(state: AppLifecycleState): void {
    this.state = state;
    this.listeners.notifyListeners(state);
  }
}
