import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { openLinkAtom } from "@/atoms/outside";
import { useGoTo } from "@/hooks/useGoTo";
import { t } from "@/i18n";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { Row } from "../row";
import { Screen, ScrollPage } from "../screen";

const MAP_LINKS = {
  OpenStreetMap: "https://www.openstreetmap.org/copyright",
  OpenFreeMap: "https://openfreemap.org",
  OpenMapTiles: "https://openmaptiles.org",
  "OpenTopoMap-R": "https://github.com/sletuffe/OpenTopoMap",
  Donation: "https://openmaps.fr/donate",
};
const HEIGHT_LINKS = { "Open Topo Data": "https://www.opentopodata.org" };

interface SectionProps {
  topic: "accuracy" | "privacy" | "maps" | "heights";
  links?: Record<string, string>;
}

function Section({ topic, links }: SectionProps): ReactNode {
  const open = useSetAtom(openLinkAtom);
  return (
    <Card title={t(`about.${topic}.title`)}>
      {t(`about.${topic}.paragraphs`, { returnObjects: true }).map((paragraph) => (
        <Text key={paragraph} variant="bodyMedium">
          {paragraph}
        </Text>
      ))}
      {links && (
        <Row>
          {Object.entries(links).map(([label, url]) => (
            <ActionButton key={url} grow icon="open-in-new" label={label} onPress={() => open(url)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function AboutScreen(): ReactNode {
  const goTo = useGoTo();
  return (
    <Screen title={t("about.title")} onBack={goTo.back}>
      <ScrollPage>
        <Section topic="accuracy" />
        <Section topic="privacy" />
        <Section topic="maps" links={MAP_LINKS} />
        <Section topic="heights" links={HEIGHT_LINKS} />
      </ScrollPage>
    </Screen>
  );
}
