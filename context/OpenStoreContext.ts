import { createContext } from "react";

import type { Store } from "@/store/openStore";

export const OpenStoreContext = createContext<Store | null>(null);
