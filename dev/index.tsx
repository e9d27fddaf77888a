import "./browser/coveredScreens.css";
import "./browser/textInputPolyfill";

import { registerRootComponent } from "expo";

import { App } from "../App";
import { launchPreview } from "./launchPreview";
import { parseScenarios } from "./scenarios";
import { WideLayout } from "./shell/WideLayout";

const MIN_WIDE_LAYOUT_WIDTH = 760;

async function startPreview(): Promise<void> {
  const scenarios = parseScenarios(window.location.search);
  // The wide layout loads this page again in a phone-sized iframe, where the app runs.
  if (window.innerWidth >= MIN_WIDE_LAYOUT_WIDTH) {
    registerRootComponent(() => <WideLayout scenarios={scenarios} />);
    return;
  }
  document.body.classList.toggle("in-phone-frame", window.frameElement !== null);
  const device = await launchPreview(scenarios);
  registerRootComponent(() => <App device={device} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview failed to start. ${String(error)}`;
  reportError(error);
});
