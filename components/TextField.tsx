import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, useState, type ComponentType, type ReactElement, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from "../constants/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { SheetOpenContext } from "../hooks/usePressGuard";
import { AppText } from "./AppText";
import { FieldLabel } from "./FieldLabel";
import { Icon } from "./Icon";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput forwards its ref to a TextInput, but declares gesture-handler's type for it.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

interface TextFieldProps extends Omit<InputProps, "style"> {
  /** Also the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  isMono?: boolean;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string | null;
  /** Shows a counter, always on a multiline field and otherwise near the limit. Unlike `maxLength`, cuts nothing. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
}

const COUNTER_THRESHOLD_RATIO = 0.8;

export function TextField({
  label,
  isLabelHidden = false,
  isOptional = false,
  isMono = false,
  hint,
  error,
  maxLength,
  characterLimit = maxLength,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const Input: ComponentType<InputProps> = useContext(SheetOpenContext) === null ? TextInput : SheetTextInput;
  const { value, multiline } = inputProps;
  const hasCounter =
    characterLimit !== undefined && (multiline || value.length >= characterLimit * COUNTER_THRESHOLD_RATIO);
  const message = error || hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {(!isLabelHidden || hasCounter) && (
        <View style={styles.labelRow}>
          <FieldLabel text={isLabelHidden ? "" : label} isOptional={isOptional} style={styles.text} />
          {hasCounter && (
            <AppText
              variant="caption"
              color={value.length > characterLimit ? colors.error : colors.secondaryText}
            >
              {`${value.length}/${characterLimit}`}
            </AppText>
          )}
        </View>
      )}
      <Input
        aria-label={label}
        accessibilityHint={message}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        maxLength={maxLength}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isMono && styles.mono,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {message ? (
        <View style={styles.messageRow}>
          {error ? <Icon name="alert-circle" size={18} color={colors.error} /> : null}
          <AppText
            role={error ? "alert" : undefined}
            variant="bodySmall"
            color={error ? colors.error : colors.secondaryText}
            style={styles.text}
          >
            {message}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  messageRow: { flexDirection: "row", gap: spacing.xs },
  text: { flex: 1 },
  // No lineHeight: on iOS it pushes single-line text off center.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  mono: { fontFamily: typography.mono.fontFamily, fontSize: typography.mono.fontSize },
  multiline: { minHeight: 76, maxHeight: 160, textAlignVertical: "top" },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error, outlineStyle: "solid", outlineWidth: 1 },
});
