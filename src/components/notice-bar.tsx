import { useAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { noticeAtom } from "@/atoms/prompts";
import { COLUMN, CORNER, TOUCH_TARGET } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const SHOWN_FOR_MS = 5000;

/** The app's one snackbar. */
export function NoticeBar({ position }: { position: { top: number; right: number } | { bottom: number } }): ReactNode {
  const [notice, setNotice] = useAtom(noticeAtom);
  useAnnouncement(notice?.message);
  // Paper's own timer does not start again when one notice replaces another.
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice, setNotice]);

  if (!notice) return null;
  return (
    <View style={[styles.lane, position]}>
      <Snackbar
        visible
        duration={Infinity}
        onDismiss={() => setNotice((current) => (current === notice ? null : current))}
        action={notice.action && { ...notice.action, contentStyle: styles.action }}
        wrapperStyle={styles.wrapper}
        style={styles.bar}
      >
        {notice.message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  wrapper: { ...COLUMN, position: "relative", paddingBottom: 0 },
  bar: { borderRadius: CORNER },
  action: { minHeight: TOUCH_TARGET },
});
