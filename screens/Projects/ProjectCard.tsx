import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ProjectCover } from "../../components/ProjectCover";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useAppStore";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useProjectSummary } from "../../hooks/useProjectSummary";
import { selectActiveProject } from "../../store/projectsSlice";
import type { Project } from "../../types/records";

const COVER_SIZE = 84;
/** Leaves the name room for its longest words. */
const LARGE_TEXT_COVER_SIZE = 48;

export const ProjectCard = memo(function ProjectCard({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const { cover, summaryText } = useProjectSummary(project.id);
  const isActive = useAppSelector((state) => selectActiveProject(state)?.id === project.id);
  const isLargeText = useIsLargeText();
  const status = (isActive && "Active") || (project.archived && "Archived");
  const siteText = [project.client, project.siteAddress].filter(Boolean).join(" · ");

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[project.name, status, siteText, summaryText].filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
        style={styles.row}
      >
        <ProjectCover cover={cover} size={isLargeText ? LARGE_TEXT_COVER_SIZE : COVER_SIZE} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="heading" color={colors.heading} numberOfLines={3} style={styles.name}>
              {project.name}
            </AppText>
            {status && <Badge label={status} variant={isActive ? "tonal" : "outline"} />}
          </View>
          {siteText !== "" && (
            <AppText variant="bodySmall" numberOfLines={isLargeText ? 2 : 1}>
              {siteText}
            </AppText>
          )}
          <AppText variant="bodySmall" color={colors.secondaryText}>
            {summaryText}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
