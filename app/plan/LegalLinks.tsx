import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SPACING } from "@/constants/theme";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";

import { useAppNavigation } from "../navigation/routes";

/** Apple's standard license agreement, which applies to an app that has none of its own. */
const TERMS_URL = "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";

export function LegalLinks() {
  const navigation = useAppNavigation();
  const { application } = useServices();
  const [openTerms] = useAsyncAction(() => application.openUrl(TERMS_URL));
  return (
    <View style={styles.links}>
      <Button variant="link" label="Terms" onPress={openTerms} />
      <Button variant="link" label="Privacy" onPress={() => navigation.navigate("Privacy")} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACING.xl,
    marginTop: -SPACING.sm,
  },
});
