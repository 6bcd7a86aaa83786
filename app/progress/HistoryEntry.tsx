import { View } from "react-native";

import { SubjectTile } from "@/components/SubjectTile";
import { Banner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { SUBJECTS } from "@/content/subjects";
import { useServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStore";
import { createThemedStyles, useColors } from "@/hooks/useTheme";
import { readLocalTime } from "@/store/storeContext";
import type { LedgerEntry } from "@/types/ledgerEntry";
import { formatDay, formatLocalTime } from "@/utils/formatting";

import type { HistoryRow } from "./historyRows";
import { describeTarget } from "../unlock/describeTarget";

function describeDay(day: number, today: number): string {
  if (day === today) return "Today";
  return day === today - 1 ? "Yesterday" : formatDay(day, "fullDate");
}

function EntryRow({ entry }: { entry: LedgerEntry }) {
  const { clock } = useServices();
  const { primary } = useColors();
  const time = formatLocalTime(readLocalTime(clock, Date.parse(entry.at)), "time");
  const amount = (
    <Text variant="bodyStrong" color={entry.minutes > 0 ? primary : undefined}>
      {entry.minutes < 0 ? `−${-entry.minutes} min` : `+${entry.minutes} min`}
    </Text>
  );

  if (entry.type === "earn") {
    return (
      <Row
        title={`${SUBJECTS[entry.subjectId].name} test`}
        subtitle={`${entry.correctCount} of ${entry.answerCount} correct · ${time}`}
        leading={<SubjectTile subjectId={entry.subjectId} />}
        accessory={amount}
      />
    );
  }
  const isSpend = entry.type === "spend";
  return (
    <Row
      title={isSpend ? `Unlocked ${describeTarget(entry.targetKind)}` : "Minutes returned"}
      subtitle={time}
      leading={<IconTile icon={isSpend ? "lock-open" : "arrow-undo"} tone="neutral" />}
      accessory={amount}
    />
  );
}

export function HistoryEntry({ record, day, startsDay, endsDay }: HistoryRow) {
  const styles = useStyles();
  const today = useStoreState((state) => state.today);

  if (record.type === "missingPage" || day === null) {
    return (
      <View style={styles.heading}>
        <Banner
          tone="neutral"
          message="This part of your history can’t be read. Your balance still includes it."
        />
      </View>
    );
  }
  return (
    <>
      {startsDay && (
        <Text variant="label" isMuted role="heading" style={styles.heading}>
          {describeDay(day, today)}
        </Text>
      )}
      <View
        accessible
        style={[styles.cell, startsDay && styles.firstCell, endsDay && styles.lastCell]}
      >
        {!startsDay && <View style={styles.separator} />}
        <EntryRow entry={record} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  cell: {
    paddingHorizontal: SPACING.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  separator: { height: 1, backgroundColor: colors.border },
}));
