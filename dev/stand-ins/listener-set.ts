export class ListenerSet<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns the unsubscribe function. */
  addListener = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  notifyListeners(event: Event): void {
    for (const listener of [...this.listeners]) {
      listener(event);
    }
  }
}
