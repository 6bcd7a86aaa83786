import { useState } from "react";

import { SubjectPicker } from "@/components/SubjectPicker";
import { Button } from "@/components/ui/Button";
import { TitleHeader } from "@/components/ui/Header";
import { Footer, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SUBJECTS } from "@/content/subjects";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions } from "@/hooks/useStore";
import type { SubjectId } from "@/types/subject";

export function FirstSubjectStep() {
  const [subjectId, setSubjectId] = useState<SubjectId | null>(null);
  const [finish] = useAsyncAction(useStoreActions().finishOnboarding);
  return (
    <Screen
      header={<TitleHeader title="Pick your first subject" />}
      footer={
        <Footer>
          <Button
            label={subjectId ? `Start with ${SUBJECTS[subjectId].name}` : "Pick a subject"}
            isDisabled={!subjectId}
            onPress={() => subjectId && finish(subjectId)}
          />
        </Footer>
      }
    >
      <Text isMuted>You can switch any time. Every lesson in every subject is free.</Text>
      <SubjectPicker isLarge selectedId={subjectId} onSelect={setSubjectId} />
    </Screen>
  );
}
