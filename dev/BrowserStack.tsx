import type { StackScreen } from "@/services/systemViews";

/** A covered screen keeps its size and its layout, as it does in the native stack. */
export function BrowserStack({ screens }: { screens: StackScreen[] }) {
  return (
    <div className="stack">
      {screens.map(({ key, content, isFocused }) => (
        <div key={key} aria-hidden={!isFocused}>
          {content}
        </div>
      ))}
    </div>
  );
}
