import { useEffect, useState } from "react";

import { addItem, hasItem, removeItem } from "@/domain/restrictions";
import { createEmitter } from "@/test/fakes/emitter";
import { INSTALLED_ITEMS } from "@/test/fakes/installedApps";
import { TOKEN_KINDS, type TokenSelection } from "@/types/restrictionSet";

import { AppIcon } from "./AppIcon";

interface PickerRequest {
  selection: TokenSelection;
  resolve(selection: TokenSelection | null): void;
}

const SECTION_TITLES = { app: "Apps", category: "Categories", webDomain: "Websites" };
const requests = createEmitter<[PickerRequest]>();

export function pickSelection(selection: TokenSelection): Promise<TokenSelection | null> {
  return new Promise((resolve) => requests.emit({ selection, resolve }));
}

/** Stands in for the system's picker, which also offers categories and websites on every plan. */
export function StandInPicker() {
  const [request, setRequest] = useState<PickerRequest | null>(null);
  useEffect(() => requests.subscribe(setRequest), []);
  if (!request) return null;

  const { selection } = request;
  const closePicker = (answer: TokenSelection | null) => {
    request.resolve(answer);
    setRequest(null);
  };

  return (
    <div role="dialog" aria-label="Choose Activities" className="system-layer picker">
      <header>
        <button onClick={() => closePicker(null)}>Cancel</button>
        <strong>Choose Activities</strong>
        <button onClick={() => closePicker(selection)}>Done</button>
      </header>
      {TOKEN_KINDS.map((kind) => (
        <fieldset key={kind}>
          <legend>{SECTION_TITLES[kind]}</legend>
          {INSTALLED_ITEMS.filter((item) => item.kind === kind).map((item) => (
            <label key={item.token}>
              <input
                type="checkbox"
                checked={hasItem(selection, item)}
                onChange={({ target }) =>
                  setRequest({
                    ...request,
                    selection: (target.checked ? addItem : removeItem)(selection, item),
                  })
                }
              />
              <AppIcon item={item} />
              {item.name}
            </label>
          ))}
        </fieldset>
      ))}
    </div>
  );
}
