import "./shell.css";

import type { ReactElement } from "react";

import type { Scenario } from "../scenarios";
import { HookControls } from "./HookControls";
import { ScenarioControls } from "./ScenarioControls";

export function WideLayout({ scenarios }: { scenarios: Scenario[] }): ReactElement {
  return (
    <main className="wide-layout">
      <div className="phone">
        <iframe title="Chalkline" src={window.location.href} />
        <div className="system-bars" aria-hidden="true" />
      </div>
      <div className="controls">
        <h1>Chalkline preview</h1>
        <p>The camera and location are simulated. Data stays in this browser; a reload acts as a relaunch.</p>
        <ScenarioControls scenarios={scenarios} />
        <HookControls />
      </div>
    </main>
  );
}
