import type { LocationProvider } from "../../types/device";
import type { LocationFix } from "../../types/records";

export interface FakeLocation extends LocationProvider {
  /** Reports `fix` to the current watchers, and to each later watcher when it starts. */
  emitFix(fix: LocationFix): void;
  setServiceEnabled(isEnabled: boolean): void;
  getWatcherCount(): number;
}

export interface FakeLocationOptions {
  /** Without it, watchers receive nothing until `emitFix` is called. */
  fix?: LocationFix;
  isServiceEnabled?: boolean;
}

export function createFakeLocation({ fix, isServiceEnabled = true }: FakeLocationOptions = {}): FakeLocation {
  const watchers = new Set<{ onFix: (fix: LocationFix) => void }>();

  return {
    isServiceEnabled: () => Promise.resolve(isServiceEnabled),
    watchFixes(onFix) {
      const watcher = { onFix };
      watchers.add(watcher);
      if (fix && isServiceEnabled) onFix(fix);
      return Promise.resolve(() => {
        watchers.delete(watcher);
      });
    },
    emitFix(nextFix) {
      fix = nextFix;
      if (isServiceEnabled) watchers.forEach(({ onFix }) => onFix(nextFix));
    },
    setServiceEnabled(isEnabled) {
      isServiceEnabled = isEnabled;
    },
    getWatcherCount: () => watchers.size,
  };
}
