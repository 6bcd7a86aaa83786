import { OutputCard } from "@/components/code/OutputCard";
import { AnswerText } from "@/components/items/AnswerText";
import { PhraseList } from "@/components/items/PhraseList";
import { Question } from "@/components/items/Question";
import { RightAnswer } from "@/components/items/RightAnswer";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RichText } from "@/components/ui/RichText";
import { Sheet } from "@/components/ui/Sheet";
import type { Item } from "@/types/item";

import { useAppNavigation } from "../navigation/routes";

interface ExplanationSheetProps {
  item: Item;
  given: string;
  onClose(): void;
}

export function ExplanationSheet({ item, given, onClose }: ExplanationSheetProps) {
  const navigation = useAppNavigation();
  const { lessonId, locale, translation = "" } = item;
  const isSpoken = item.type === "speak";
  const phraseText = isSpoken ? item.answer : item.audioText;

  return (
    <Sheet
      title="Another look"
      onClose={onClose}
      footer={
        lessonId && (
          <Button
            icon="book"
            label="Open the lesson"
            onPress={() => navigation.navigate("Lesson", { lessonId })}
          />
        )
      }
    >
      {!isSpoken && <Question item={item} />}
      {phraseText && locale && (
        <PhraseList phrases={[{ text: phraseText, translation }]} locale={locale} />
      )}
      {given !== "" && (
        <OutputCard title={item.type === "code" ? "Your output" : "You answered"}>
          <AnswerText item={item} text={given} />
        </OutputCard>
      )}
      <Card>
        {!isSpoken && <RightAnswer item={item} />}
        <RichText markup={item.explanation} />
      </Card>
    </Sheet>
  );
}
