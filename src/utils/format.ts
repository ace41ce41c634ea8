import { convertDistance } from "geolib";
import type { Point } from "@/data/geo";
import type { Sums } from "@/data/route";
import type { DistanceUnit } from "@/data/settings";
import { t } from "@/i18n";
import { pointKey } from "./geo/point-key";

// Figures for the screens, in the app's language. A no-break space keeps each with its unit.

/** With thousands grouped and a true minus sign. Intl would do, but on Hermes each call crosses into native code. */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const grouped = digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
  return value < 0 && Number(digits) > 0 ? `−${grouped}` : grouped;
}

function signed(value: number, decimals: number): string {
  return (Number(value.toFixed(decimals)) > 0 ? "+" : "") + formatNumber(value, decimals);
}

export const formatHeight = (metres: number): string => `${formatNumber(metres)}\u00a0m`;
export const formatRise = (metres: number): string => `${signed(metres, 0)}\u00a0m`;
export const formatGrade = (percent: number): string => `${signed(percent, 1)}%`;

export const inUnit = (metres: number, unit: DistanceUnit): number => convertDistance(metres, unit);

export function formatDistance(metres: number, unit: DistanceUnit): string {
  const value = inUnit(metres, unit);
  return `${formatNumber(value, value < 9.995 ? 2 : 1)}\u00a0${unit}`;
}

export function formatTotals(
  { totalDistanceM, ascentM, descentM }: Sums,
  unit: DistanceUnit,
): Record<"distance" | "ascent" | "descent", string> {
  return {
    distance: formatDistance(totalDistanceM, unit),
    ascent: formatHeight(ascentM),
    descent: formatHeight(descentM),
  };
}

export function formatDuration(hours: number): string {
  const minutes = Math.round(hours * 60);
  return t(minutes < 60 ? "analysis.minutes" : "analysis.hours", {
    hours: formatNumber(Math.floor(minutes / 60)),
    minutes: minutes % 60,
  });
}

/** With a plain hyphen, so that any other app can read it. */
export const formatPoint = (point: Point): string => pointKey(point).replace(",", ", ");

const DAY = new Intl.DateTimeFormat("en-GB", { day: "numeric", month: "short", year: "numeric" });
export const formatDate = (iso: string): string => DAY.format(new Date(iso));

const TIME_OF_DAY = new Intl.DateTimeFormat("en-GB", { hour: "2-digit", minute: "2-digit" });
export const formatTime = (date: Date): string => TIME_OF_DAY.format(date);
