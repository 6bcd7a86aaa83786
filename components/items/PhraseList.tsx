import type { Phrase } from "@/types/lesson";

import { SpeakerButton } from "./SpeakerButton";
import { Row, RowGroup } from "../ui/Row";

export function PhraseList({ phrases, locale }: { phrases: Phrase[]; locale: string }) {
  return (
    <RowGroup>
      {phrases.map(({ text, translation }) => (
        <Row
          key={text}
          title={text}
          subtitle={translation}
          trailing={<SpeakerButton text={text} locale={locale} />}
        />
      ))}
    </RowGroup>
  );
}
