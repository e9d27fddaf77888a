import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ButtonRow } from "../../../components/ButtonRow";
import { Footnote } from "../../../components/Footnote";
import { Icon, type IconName } from "../../../components/Icon";
import { Sheet } from "../../../components/Sheet";
import { colors, radii, spacing } from "../../../constants/theme";
import { INTEGRITY_DISCLAIMER } from "../../../domain/integrity";
import type { Capture } from "../../../types/records";
import { useCopyText } from "../useCopyText";
import { formatRecipientSteps, listHashCommands } from "./recipientSteps";

interface HashExplanationSheetProps {
  capture: Capture;
  isVisible: boolean;
  onDismiss: () => void;
}

export function HashExplanationSheet({
  capture,
  isVisible,
  onDismiss,
}: HashExplanationSheetProps): ReactElement {
  const copyText = useCopyText();

  return (
    <Sheet
      isVisible={isVisible}
      title="About the fingerprint"
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <AppButton
            label="Copy steps"
            icon="content-copy"
            variant="tonal"
            onPress={() => copyText(formatRecipientSteps(capture), "Steps and fingerprint copied")}
          />
          <AppButton label="Done" onPress={onDismiss} />
        </ButtonRow>
      }
    >
      <Topic
        icon="fingerprint"
        title="What it shows"
        text="A fingerprint is a code worked out from every byte of a file. Any change to the file gives a different code, so a match means the file is the same as when its fingerprint was recorded."
      />
      <Topic
        icon="eye-off-outline"
        title="What it can’t show"
        text="Who took the picture, whether the scene is what it seems, or whether the time, location and notes are right. No outside party keeps a record of the fingerprint."
      />
      {capture.recovered && (
        <Topic
          icon="history"
          title="Why this one was recorded later"
          text="Saving was interrupted, and Chalkline found the file afterward. Its time is an estimate, and a match says nothing about changes made before it was found."
        />
      )}
      <Topic
        icon="laptop"
        title="How someone else can check"
        text="Send the original, not the stamped copy, by a route that doesn’t shrink it. On a computer, the command below should print the recorded fingerprint. Capital letters make no difference."
      >
        <View style={styles.commands}>
          {listHashCommands(capture.fileName).map(({ platformName, command }) => (
            <View key={platformName} accessible>
              <AppText variant="captionStrong" color={colors.secondaryText}>
                {platformName}
              </AppText>
              <AppText selectable variant="monoSmall">
                {command}
              </AppText>
            </View>
          ))}
        </View>
      </Topic>
      <Footnote text={INTEGRITY_DISCLAIMER} />
    </Sheet>
  );
}

interface TopicProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

function Topic({ icon, title, text, children }: TopicProps): ReactElement {
  return (
    <View style={styles.topic}>
      <View style={styles.topicHeading}>
        <Icon name={icon} size={20} color={colors.primary} />
        <AppText role="heading" variant="heading" color={colors.heading} style={styles.topicTitle}>
          {title}
        </AppText>
      </View>
      <AppText variant="bodySmall">{text}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.xs },
  topicHeading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  topicTitle: { flex: 1 },
  commands: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
