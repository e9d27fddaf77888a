import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus, BackHandler } from "react-native";

const backHandlers = new Set<() => boolean | null | undefined>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Replaces React Native's inert BackHandler and AppState mocks with ones that deliver events. */
export function installSystemEvents() {
  backHandlers.clear();
  appStateListeners.clear();
  Object.assign(BackHandler, { addEventListener: (_type, handler) => subscribe(backHandlers, handler) });
  Object.assign(AppState, {
    currentState: "active",
    addEventListener: (type, listener) =>
      subscribe(type === "change" ? appStateListeners : new Set(), listener),
  });
}

/** Sends Android's back press, newest handler first. Resolves with false if the app would exit. */
export async function pressBack() {
  let isHandled = false;
  await act(async () => {
    isHandled = [...backHandlers].reverse().some((handler) => handler());
  });
  return isHandled;
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => {
    AppState.currentState = status;
    [...appStateListeners].forEach((listener) => listener(status));
  });
}
