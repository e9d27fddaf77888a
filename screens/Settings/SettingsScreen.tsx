import type { ReactElement } from "react";

import { Screen } from "../../components/Screen";
import { ScreenBar } from "../../components/ScreenBar";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { AboutCard } from "./AboutCard";
import { CaptureSettingsCard } from "./CaptureSettingsCard";
import { FormatsCard } from "./FormatsCard";
import { StampCard } from "./StampCard";
import { StorageCard } from "./StorageCard";

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenBar title="Settings" />
      <ScreenScrollView>
        <CaptureSettingsCard />
        <StampCard />
        <FormatsCard />
        <StorageCard />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
