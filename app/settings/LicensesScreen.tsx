import { useState } from "react";

import { BackHeader } from "@/components/ui/Header";
import { Row, RowGroup } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";

import notices from "./licenseNotices.json";
import { useAppNavigation } from "../navigation/routes";

export function LicensesScreen() {
  const navigation = useAppNavigation();
  const [openNotice, setOpenNotice] = useState<(typeof notices)[number] | null>(null);
  return (
    <Screen header={<BackHeader title="Licenses" onBack={navigation.goBack} />}>
      <Text isMuted>Unlatch includes this open-source work.</Text>
      <RowGroup>
        {notices.map((notice) => (
          <Row
            key={notice.name}
            title={notice.name}
            subtitle={notice.license}
            onPress={() => setOpenNotice(notice)}
          />
        ))}
      </RowGroup>
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text variant="caption">{openNotice.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
