import { BackHeader } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Row, RowGroup } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { SUBJECTS } from "@/content/subjects";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions, useStoreState } from "@/hooks/useStore";

import { useAppNavigation } from "../navigation/routes";

const SECTIONS = [
  {
    title: "Stays on this iPhone",
    tone: "primary",
    rows: [
      {
        icon: "stats-chart",
        title: "Minutes and progress",
        subtitle:
          "Your balance, history, answers and lessons. They aren’t in iCloud backups, and deleting Unlatch deletes them.",
      },
      {
        icon: "apps",
        title: "The apps you lock",
        subtitle:
          "iOS gives Unlatch a sealed reference to each. Unlatch can’t see which apps they are or what you do in them.",
      },
      {
        icon: "code-slash",
        title: "Your code",
        subtitle: "It runs here, with no access to the internet.",
      },
    ],
  },
  {
    title: "Can leave this iPhone",
    tone: "warning",
    rows: [
      {
        icon: "card",
        title: "Purchases",
        subtitle:
          "The App Store handles Unlatch Plus. Unlatch never sees your name or payment details.",
      },
      {
        icon: "mic",
        title: "Recordings, only if you agree",
        subtitle:
          "Speech is recognized here. If your iPhone can’t do that for a language, Unlatch asks before sending a recording to Apple. Each one is deleted once it’s checked.",
      },
    ],
  },
] as const;

export function PrivacyScreen() {
  const navigation = useAppNavigation();
  const consents = useStoreState((state) => state.document.settings.speechNetworkConsent);
  const [setConsent] = useAsyncAction(useStoreActions().setSpeechNetworkConsent);
  const askedLanguages = Object.values(SUBJECTS).flatMap(({ name, locale }) =>
    locale && locale in consents ? { name, locale } : [],
  );

  return (
    <Screen header={<BackHeader title="Privacy" onBack={navigation.goBack} />}>
      <Text variant="reading">Unlatch has no account, no server, no ads and no analytics.</Text>
      {SECTIONS.map(({ title, tone, rows }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map(({ icon, ...text }) => (
              <Row key={icon} {...text} leading={<IconTile icon={icon} tone={tone} />} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {askedLanguages.length > 0 && (
        <Section title="Send recordings to Apple">
          <RowGroup>
            {askedLanguages.map(({ name, locale }) => (
              <Row
                key={locale}
                title={name}
                trailing={
                  <Toggle
                    label={`Send ${name} recordings to Apple`}
                    isOn={consents[locale] === true}
                    onChange={(isOn) => setConsent(locale, isOn)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
