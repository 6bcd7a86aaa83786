import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { TitleHeader } from "@/components/ui/Header";
import { ScreenFrame } from "@/components/ui/Screen";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStore";

import { HistoryEntry } from "./HistoryEntry";
import { buildHistoryRows, type HistoryRow } from "./historyRows";
import { ProgressOverview } from "./ProgressOverview";
import { useLedgerHistory } from "./useLedgerHistory";
import { useAppNavigation } from "../navigation/routes";

function EmptyHistory() {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.empty}>
      <EmptyState
        isCompact
        icon="time"
        title="No history yet"
        message="Every minute you earn and spend shows up here."
      />
      <Button
        variant="secondary"
        icon="flash"
        label="Take a test"
        onPress={() => navigation.navigate("Tabs", { screen: "Earn" })}
      />
    </Card>
  );
}

function ProgressList() {
  const { clock } = useServices();
  const { records, loadOlderPage } = useLedgerHistory();
  const listRef = useRef<FlatList<HistoryRow>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      testID="history"
      data={buildHistoryRows(records, clock)}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item }) => <HistoryEntry {...item} />}
      ListHeaderComponent={ProgressOverview}
      ListEmptyComponent={EmptyHistory}
      initialNumToRender={4}
      windowSize={5}
      onEndReached={loadOlderPage}
      onEndReachedThreshold={0.5}
      contentContainerStyle={styles.content}
    />
  );
}

export function ProgressScreen() {
  // A reset starts a new archive, and the pages read from the old one must go.
  const archiveId = useStoreState((state) => state.document.archive.id);
  return (
    <ScreenFrame header={<TitleHeader title="Progress" />}>
      <ProgressList key={archiveId} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  empty: { marginTop: SPACING.md },
});
