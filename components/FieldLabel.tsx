import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import { colors } from "../constants/theme";
import { AppText } from "./AppText";

interface FieldLabelProps {
  text: string;
  isOptional?: boolean;
  style?: StyleProp<TextStyle>;
}

export function FieldLabel({ text, isOptional = false, style }: FieldLabelProps): ReactElement {
  return (
    <AppText variant="label" style={style}>
      {text}
      {isOptional && (
        <AppText variant="bodySmall" color={colors.secondaryText}>
          {" (optional)"}
        </AppText>
      )}
    </AppText>
  );
}
