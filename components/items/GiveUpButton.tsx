import type { ItemViewProps } from "./itemViewProps";
import { Button, type ButtonProps } from "../ui/Button";

type GiveUpButtonProps = Pick<ItemViewProps, "onSubmit"> & Pick<ButtonProps, "variant">;

/** Earn accepts no empty answer, so this is the way past a question. It counts as wrong. */
export function GiveUpButton({ onSubmit, variant = "secondary" }: GiveUpButtonProps) {
  return (
    <Button
      variant={variant}
      label="I don’t know"
      accessibilityHint="Counts as a wrong answer"
      onPress={() => onSubmit({ given: "", isFailed: true })}
    />
  );
}
