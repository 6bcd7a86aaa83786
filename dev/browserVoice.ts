import type { Voice } from "@/test/fakes/audio.fake";

const SLOW_RATE = 0.6;

/** Speaks through the browser. It is silent where the browser has no voice or blocks autoplay. */
export const browserVoice: Voice = {
  play: (text, locale, speed) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = locale;
      utterance.rate = speed === "slow" ? SLOW_RATE : 1;
      utterance.onend = utterance.onerror = () => resolve();
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};
