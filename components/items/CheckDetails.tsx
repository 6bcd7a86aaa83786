import type { Item } from "@/types/item";
import type { CodeRuntime } from "@/types/subject";

import { CodeBlock } from "../code/CodeBlock";
import { OutputCard, OutputText } from "../code/OutputCard";
import { Section } from "../ui/Section";

interface CheckDetailsProps {
  item: Item;
  runtime: CodeRuntime;
  isPassed: boolean;
}

/** What a code item's output was compared with, and the test harness that produced it. */
export function CheckDetails({ item, runtime, isPassed }: CheckDetailsProps) {
  return (
    <>
      {!isPassed && (
        <OutputCard title="Expected">
          <OutputText output={item.expectedOutput ?? ""} />
        </OutputCard>
      )}
      {item.testHarnessSource && (
        <Section title="Checked with">
          <CodeBlock source={item.testHarnessSource} runtime={runtime} />
        </Section>
      )}
    </>
  );
}
