import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { Row } from "./row";
import { Capitals, Note } from "./typography";

interface Props {
  title: string;
  /** Says what the figures at the rows' ends are. */
  aside?: string;
  children?: ReactNode;
}

export function RowGroup({ title, aside, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <Row style={styles.heading}>
        <Capitals role="heading" aria-level={2}>
          {title}
        </Capitals>
        {aside !== undefined && <Note>{aside}</Note>}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  heading: { justifyContent: "space-between", padding: SPACE.xs, rowGap: 0 },
});
