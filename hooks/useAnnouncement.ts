import { useContext, useEffect, useRef } from "react";

import { IsInHiddenTabContext } from "@/context/IsInHiddenTabContext";

import { useServices } from "./useServices";

/** Has VoiceOver say `text` when it appears or changes. A hidden tab waits until it is selected. */
export function useAnnouncement(text: string | null): void {
  const { screenReader } = useServices();
  const isInHiddenTab = useContext(IsInHiddenTabContext);
  const announcedTextRef = useRef<string | null>(null);

  useEffect(() => {
    if (isInHiddenTab || text === announcedTextRef.current) return;
    announcedTextRef.current = text;
    if (text) screenReader.announce(text);
  }, [screenReader, isInHiddenTab, text]);
}
