/** Only iOS reports `inactive`: in the app switcher and under a system prompt. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

/** On Android a picker, a permission prompt and the payment sheet also report `background`. */
export interface AppLifecycleService {
  getState: () => AppLifecycleState;
  /** Returns the unsubscribe function. */
  addListener: (listener: (state: AppLifecycleState) => void) => () => void;
}

/** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
export function addResumeListener(
  appLifecycle: AppLifecycleService,
  listener: () => void,
): () => void {
  return appLifecycle.addListener((state) => {
    if (state === 'active') {
      listener();
    }
  });
}
