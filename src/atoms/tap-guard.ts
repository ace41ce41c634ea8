import { atom } from "jotai";

/** 0 while taps are accepted. Each increment restarts the guard's timer. */
export const tapGuardAtom = atom(0);

/** Dispatch when a tap replaces the view under the finger, so the second half of a double tap does not press it. */
export const blockTapsAtom = atom(null, (get, set) => set(tapGuardAtom, get(tapGuardAtom) + 1));
