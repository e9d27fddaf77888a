import type { ReactElement } from "react";

import { type Scenario, SCENARIO_LABELS, SCENARIOS } from "../scenarios";

export function ScenarioControls({ scenarios }: { scenarios: Scenario[] }): ReactElement {
  function toggleScenario(scenario: Scenario): void {
    const nextScenarios = scenarios.includes(scenario)
      ? scenarios.filter((name) => name !== scenario)
      : [...scenarios, scenario];
    window.location.assign(nextScenarios.length > 0 ? `/?scenario=${nextScenarios.join(",")}` : "/");
  }

  return (
    <fieldset>
      <legend>Scenarios</legend>
      <p>Each combination keeps its own data.</p>
      {SCENARIOS.map((scenario) => (
        <label key={scenario}>
          <input
            type="checkbox"
            checked={scenarios.includes(scenario)}
            onChange={() => toggleScenario(scenario)}
          />
          {SCENARIO_LABELS[scenario]}
        </label>
      ))}
    </fieldset>
  );
}
