import { StyleSheet, View } from "react-native";

import { CodeBlock } from "@/components/code/CodeBlock";
import { DatasetTables } from "@/components/code/DatasetTables";
import { OutputCard, OutputText } from "@/components/code/OutputCard";
import { PhraseList } from "@/components/items/PhraseList";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { RichText } from "@/components/ui/RichText";
import { RowGroup } from "@/components/ui/Row";
import { SPACING } from "@/constants/theme";
import { getDataset } from "@/content/datasets";
import { SUBJECTS } from "@/content/subjects";
import { useDeferredItems } from "@/hooks/useDeferredItems";
import type { IntroductionBlock, Lesson } from "@/types/lesson";
import type { Subject } from "@/types/subject";

const INITIAL_BLOCK_COUNT = 2;

function ProseTable({ columns, rows }: { columns: string[]; rows: string[][] }) {
  return (
    <RowGroup>
      {[columns, ...rows].map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.tableRow}>
          {cells.map((cell, columnIndex) => (
            <RichText
              key={columnIndex}
              variant={rowIndex === 0 ? "captionStrong" : "body"}
              isMuted={rowIndex === 0}
              markup={cell}
              style={styles.cell}
            />
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

function Tip({ title, text }: { title: string; text: string }) {
  return (
    <Card style={styles.tip}>
      <IconTile icon="bulb" tone="warning" />
      <View style={styles.cell}>
        <RichText variant="bodyStrong" markup={title} />
        <RichText isMuted markup={text} />
      </View>
    </Card>
  );
}

function Block({ block, subject }: { block: IntroductionBlock; subject: Subject }) {
  switch (block.type) {
    case "text":
      return <RichText variant="reading" markup={block.text} />;
    case "code":
      return (
        <>
          {subject.codeRuntime !== "none" && (
            <CodeBlock source={block.source} runtime={subject.codeRuntime} />
          )}
          {block.output && (
            <OutputCard title="Output">
              <OutputText output={block.output} />
            </OutputCard>
          )}
        </>
      );
    case "dataset":
      return (
        <DatasetTables
          tables={getDataset(block.datasetId).tables.filter(({ name }) =>
            block.tableNames.includes(name),
          )}
        />
      );
    case "phrases":
      return subject.locale && <PhraseList phrases={block.phrases} locale={subject.locale} />;
    case "table":
      return <ProseTable columns={block.columns} rows={block.rows} />;
    case "tip":
      return <Tip title={block.title} text={block.text} />;
  }
}

export function Introduction({ lesson }: { lesson: Lesson }) {
  return useDeferredItems(lesson.introduction, INITIAL_BLOCK_COUNT).map((block, index) => (
    <Block key={index} block={block} subject={SUBJECTS[lesson.subjectId]} />
  ));
}

const styles = StyleSheet.create({
  tableRow: { flexDirection: "row", gap: SPACING.sm, paddingVertical: SPACING.sm },
  cell: { flex: 1 },
  tip: { flexDirection: "row", gap: SPACING.md },
});
