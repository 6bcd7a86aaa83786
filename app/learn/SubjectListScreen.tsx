import { SubjectTile } from "@/components/SubjectTile";
import { TitleHeader } from "@/components/ui/Header";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row, RowGroup } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { getSubjectLessons } from "@/content/catalog";
import { SUBJECTS } from "@/content/subjects";
import { countDoneLessons } from "@/domain/lessonProgress";
import { useStoreState } from "@/hooks/useStore";
import type { Subject } from "@/types/subject";

import { useAppNavigation } from "../navigation/routes";

const GROUPS = [
  { kind: "code", title: "Programming" },
  { kind: "language", title: "Languages" },
];

function SubjectCard({ subject }: { subject: Subject }) {
  const navigation = useAppNavigation();
  const lessons = getSubjectLessons(subject.id);
  const doneCount = useStoreState((state) => countDoneLessons(state.lessonProgress, lessons));
  return (
    <RowGroup>
      <Row
        title={subject.name}
        subtitle={
          doneCount > 0 ? `${doneCount} of ${lessons.length} lessons` : `${lessons.length} lessons`
        }
        leading={<SubjectTile subjectId={subject.id} size={48} />}
        onPress={() => navigation.navigate("Levels", { subjectId: subject.id })}
      >
        <ProgressBar fraction={doneCount / lessons.length} />
      </Row>
    </RowGroup>
  );
}

export function SubjectListScreen() {
  return (
    <Screen header={<TitleHeader title="Learn" />}>
      {GROUPS.map(({ kind, title }) => (
        <Section key={kind} title={title}>
          {Object.values(SUBJECTS)
            .filter((subject) => subject.kind === kind)
            .map((subject) => (
              <SubjectCard key={subject.id} subject={subject} />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
