import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";

/** Returns the handler of an "Open Settings" button. */
export function useOpenSettings(): () => void {
  const { application } = useServices();
  const [openSettings] = useAsyncAction(() => application.openSettings());
  return openSettings;
}
