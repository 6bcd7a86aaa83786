import { createContext } from "react";

import { LIGHT_COLORS } from "@/constants/theme";

/** The colors of the current scheme. One subscription to the scheme serves every component. */
export const ColorsContext = createContext(LIGHT_COLORS);
