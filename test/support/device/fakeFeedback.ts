import type { HapticEffect } from "../../../types/device";

export function createFakeHaptics() {
  const effects: HapticEffect[] = [];
  return {
    effects,
    play(effect: HapticEffect) {
      effects.push(effect);
    },
  };
}

export function createFakeClipboard() {
  const clipboard = {
    text: null as string | null,
    async copyText(text: string) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeKeepAwake() {
  const locks = new Set<symbol>();
  return {
    isActive: () => locks.size > 0,
    acquire() {
      const lock = Symbol();
      locks.add(lock);
      return () => {
        locks.delete(lock);
      };
    },
  };
}

export function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}
