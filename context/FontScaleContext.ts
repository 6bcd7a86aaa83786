import { createContext } from "react";

/** The Dynamic Type multiplier, for layouts that change with it. The entry point provides it. */
export const FontScaleContext = createContext(1);
