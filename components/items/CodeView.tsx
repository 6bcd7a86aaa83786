import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BUTTON_HEIGHT, SPACING } from "@/constants/theme";
import { getDataset, getItemTables } from "@/content/datasets";
import { buildDatasetSource } from "@/domain/datasetSource";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import type { RunResult } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

import { CheckDetails } from "./CheckDetails";
import { GiveUpButton } from "./GiveUpButton";
import { ItemLayout } from "./ItemLayout";
import type { ItemViewProps } from "./itemViewProps";
import { Prompt, Snippet } from "./Question";
import { CodeEditor, type CodeEditorHandle } from "../code/CodeEditor";
import { DatasetTables } from "../code/DatasetTables";
import { RUN_ERROR_MESSAGES } from "../code/runErrorMessages";
import { RunOutput } from "../code/RunOutput";
import { getEditorKeys } from "../code/symbolKeys";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Confirmation } from "../ui/Confirmation";
import { IconButton } from "../ui/IconButton";
import { KeyRow } from "../ui/KeyRow";
import { LeaveConfirmation } from "../ui/LeaveConfirmation";

export function CodeView({ runtime, ...view }: ItemViewProps & { runtime: CodeRuntime }) {
  const { item, mode, outcome, onSubmit, onSkipType } = view;
  const { codeRunner } = useServices();
  const starter = item.codeStarter ?? "";
  const editorRef = useRef<CodeEditorHandle>(null);
  const outputRef = useRef<View>(null);
  const [isEdited, setIsEdited] = useState(false);
  const [isBlank, setIsBlank] = useState(starter.trim() === "");
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [result, setResult] = useState<RunResult | null>(null);
  const isRunnerUnavailable = result?.error?.kind === "unavailable";
  // Earn hides the expected output until the answer has been saved.
  const showsCheck = mode === "earn" ? outcome !== null : result !== null && !isRunnerUnavailable;
  // In Earn a run is the submission, so the untouched starter cannot be run by accident.
  const canRun = !isBlank && (isEdited || mode === "practice");

  const [run, isRunning] = useAsyncAction(async () => {
    const runResult = await codeRunner.run(runtime, editorRef.current?.getText() ?? "", {
      testHarnessSource: item.testHarnessSource,
      datasetSource: item.datasetId && buildDatasetSource(getDataset(item.datasetId)),
    });
    setResult(runResult);
    if (runResult.error?.kind === "unavailable") return;
    onSubmit({ given: runResult.output, isFailed: runResult.error !== null });
  });

  const handleEdit = (source: string) => {
    setIsEdited(source.trim() !== starter.trim());
    setIsBlank(source.trim() === "");
  };

  const resetSource = () => {
    setIsConfirmingReset(false);
    setResult(null);
    editorRef.current?.reset();
  };

  return (
    <ItemLayout
      view={view}
      defaultCaption="Write the code"
      focusRef={outcome ? outputRef : undefined}
      actions={
        <>
          <View style={styles.actions}>
            <IconButton
              icon="refresh"
              label="Reset code"
              size={BUTTON_HEIGHT}
              isDisabled={!isEdited || isRunning}
              onPress={() => setIsConfirmingReset(true)}
            />
            <Button
              icon="play"
              label={mode === "earn" ? "Run and submit" : "Run"}
              isDisabled={!canRun}
              isBusy={isRunning}
              onPress={run}
              style={styles.runButton}
            />
          </View>
          <KeyRow
            keys={getEditorKeys(runtime)}
            textVariant="code"
            onInsert={(text) => editorRef.current?.insert(text)}
          />
        </>
      }
    >
      <Prompt item={item} />
      <Snippet item={item} />
      <CodeEditor
        ref={editorRef}
        starter={starter}
        runtime={runtime}
        isEditable={!outcome}
        errorLine={result?.error?.line ?? null}
        onEdit={handleEdit}
      />
      {isRunnerUnavailable && (
        <Banner
          message={RUN_ERROR_MESSAGES.unavailable}
          actions={[
            { label: "Retry", onPress: run },
            { label: mode === "earn" ? "Another question" : "Skip", onPress: onSkipType },
          ]}
        />
      )}
      {result && !isRunnerUnavailable && (
        <View ref={outputRef}>
          <RunOutput result={result} />
        </View>
      )}
      {showsCheck && (
        <CheckDetails item={item} runtime={runtime} isPassed={outcome?.isCorrect === true} />
      )}
      <DatasetTables tables={getItemTables(item)} />
      {mode === "earn" && !outcome && !isRunning && (
        <GiveUpButton variant="link" onSubmit={onSubmit} />
      )}
      {mode === "practice" && (
        <LeaveConfirmation
          hasUnsavedChanges={isEdited && !outcome?.isAnswerRevealed}
          title="Leave this exercise?"
          message="The code you’ve typed won’t be kept."
        />
      )}
      {isConfirmingReset && (
        <Confirmation
          title="Start over?"
          message="Your changes to this code will be lost."
          cancelLabel="Keep my code"
          confirmLabel="Start over"
          onCancel={() => setIsConfirmingReset(false)}
          onConfirm={resetSource}
        />
      )}
    </ItemLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.sm },
  runButton: { flex: 1 },
});
