import { createContext } from "react";

/** True in a tab while another is selected. A pushed screen that covers the tabs changes nothing. */
export const IsInHiddenTabContext = createContext(false);
