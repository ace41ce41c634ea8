import { useAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { tapGuardAtom } from "@/atoms/tap-guard";

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers the app for DOUBLE_TAP_INTERVAL_MS after `blockTapsAtom` is dispatched. */
export function TapGuard(): ReactNode {
  const [activationCount, setActivationCount] = useAtom(tapGuardAtom);
  useEffect(() => {
    if (activationCount === 0) return;
    const timer = setTimeout(() => setActivationCount(0), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [activationCount, setActivationCount]);

  return activationCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
