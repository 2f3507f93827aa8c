const spies: jest.SpyInstance[] = [];

afterEach(() => {
  for (const spy of spies.splice(0)) {
    spy.mockRestore();
  }
});

/** Hides the output of a failure that the current test causes on purpose. */
export function silenceConsole(method: 'error' | 'warn') {
  spies.push(jest.spyOn(console, method).mockImplementation(() => undefined));
}
