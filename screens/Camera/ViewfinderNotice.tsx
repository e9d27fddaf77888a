import type { ComponentProps, ReactElement } from "react";

import { Notice } from "../../components/Notice";
import { MAX_BAR_FONT_SCALE } from "../../constants/theme";

/** A notice whose text grows only so far, because at 200% it would hide the viewfinder. */
export function ViewfinderNotice(props: ComponentProps<typeof Notice>): ReactElement {
  return <Notice {...props} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />;
}
