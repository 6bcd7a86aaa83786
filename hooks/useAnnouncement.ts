import { useEffect } from "react";

import { useServices } from "./useServices";

/** Has VoiceOver say `text` when it appears or changes. */
export function useAnnouncement(text: string | null): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) screenReader.announce(text);
  }, [screenReader, text]);
}
