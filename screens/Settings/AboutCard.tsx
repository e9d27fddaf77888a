import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import appConfig from "../../app.json";
import logo from "../../assets/logo.png";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { LOCAL_ONLY_NOTICE } from "../../constants/messages";
import { spacing } from "../../constants/theme";
import { INTEGRITY_DISCLAIMER } from "../../domain/integrity";

const PRIVACY_STATEMENT =
  "No account, no ads and no tracking. Chalkline never uploads anything: a photo, video or location leaves this phone only when you share, save or export it.";

export function AboutCard(): ReactElement {
  return (
    <Card title="About">
      <View style={styles.row}>
        <ListRow
          leading={<Image source={logo} aria-hidden style={styles.logo} />}
          title={appConfig.expo.name}
          subtitle={`Version ${appConfig.expo.version}`}
        />
      </View>
      <View style={styles.row}>
        <ListRow icon="lock-outline" title="Privacy" subtitle={PRIVACY_STATEMENT} />
      </View>
      <View style={styles.row}>
        <ListRow icon="folder-zip-outline" title="Keep a copy" subtitle={LOCAL_ONLY_NOTICE} />
      </View>
      <View style={styles.row}>
        <ListRow icon="fingerprint" title="Fingerprint check" subtitle={INTEGRITY_DISCLAIMER} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  logo: { width: 40, height: 40 },
});
