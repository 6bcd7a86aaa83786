import { useNavigationState, useRoute } from "@react-navigation/native";

/** Unlike `useIsFocused`, it stays true for the selected tab while a pushed screen covers it. */
export function useIsSelectedRoute(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
