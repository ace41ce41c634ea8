import { useSetAtom } from "jotai";
import { useRef, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, type ScrollView } from "react-native";
import { newSpotAtom } from "@/atoms/readings";
import { blockTapsAtom } from "@/atoms/tap-guard";
import { SPACE } from "@/constants/layout";
import type { Point } from "@/data/geo";
import type { Spot } from "@/data/reading";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { useLookupForm } from "@/hooks/reading/useLookupForm";
import { t } from "@/i18n";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { ReadingCard } from "../reading/reading-card";
import { Screen, ScrollPage } from "../screen";
import { CoordinateForm } from "./coordinate-form";
import { PresetList } from "./preset-list";

export function LookupScreen(): ReactNode {
  const page = useRef<ScrollView>(null);
  const [spot, setSpot] = useState<Spot | null>(null);
  const newSpot = useSetAtom(newSpotAtom);
  const blockTaps = useSetAtom(blockTapsAtom);
  const showOnMap = useShowOnMap();

  function read(point: Point): void {
    Keyboard.dismiss();
    setSpot(newSpot(point));
  }
  const form = useLookupForm(read, () => setSpot(null));

  function choosePreset(preset: Point): void {
    blockTaps();
    form.fill(preset);
    read(preset);
    page.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen title={t("common.tabs.Lookup")}>
      <ScrollPage ref={page}>
        <CoordinateForm form={form} />
        {spot && (
          <Card style={styles.result}>
            <ReadingCard spot={spot}>
              <ActionButton
                grow
                icon="map-outline"
                label={t("common.showOnMap")}
                onPress={() => showOnMap(spot.point)}
              />
            </ReadingCard>
          </Card>
        )}
        <PresetList onChoose={choosePreset} />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: SPACE.sm },
});
