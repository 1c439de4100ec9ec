// jest.config.js loads this file first, so its hook runs before the testing library's. That one
// yields to timers and responses while the app is still mounted, which updates it outside act.
const cleanups: (() => void)[] = [];

afterEach(() =>
  cleanups
    .splice(0)
    .reverse()
    .forEach(cleanUp => cleanUp()),
);

/** Runs cleanUp when the current test ends, before the functions that were added earlier. */
export function addCleanup(cleanUp: () => void): void {
  cleanups.push(cleanUp);
}
