import { BackHeader } from "@/components/ui/Header";
import { useStoreState } from "@/hooks/useStore";

import { AccessDeniedScreen } from "./AccessDeniedScreen";
import { RestrictionsEditor } from "./RestrictionsEditor";
import { useAppNavigation, type RouteProps } from "../navigation/routes";

export function RestrictionsScreen({ route }: RouteProps<"Restrictions">) {
  const navigation = useAppNavigation();
  const isRevoked = useStoreState((state) => state.authorization === "denied");
  const areTokensValid = useStoreState((state) => state.document.restrictions.isActive);
  const header = <BackHeader title="Restrictions" onBack={navigation.goBack} />;

  if (isRevoked) return <AccessDeniedScreen header={header} />;
  return (
    <RestrictionsEditor
      header={header}
      opensPicker={route.params?.opensPicker === true || !areTokensValid}
    />
  );
}
