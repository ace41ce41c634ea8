import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";
import type { Point } from "@/data/geo";
import { t } from "@/i18n";
import { parsePairInField, readField } from "@/utils/coordinates/read-field";
import type { Axis } from "@/utils/coordinates/types";
import { plainNumber } from "@/utils/plain-number";

const coordinate = (axis: Axis) =>
  z.string().transform((text, context) => {
    const angle = readField(text, axis);
    if (typeof angle === "number") return angle;
    context.addIssue(t(angle.problem === "noPair" ? `lookup.expected.${axis}` : `coordinates.${angle.problem}`));
    return z.NEVER;
  });

const schema = z.object({ lat: coordinate("lat"), lon: coordinate("lon") });

export interface LookupForm {
  control: Control<Record<Axis, string>, unknown, Point>;
  change: (axis: Axis, text: string) => void;
  fill: (point: Point) => void;
  find: () => void;
}

export function useLookupForm(onFind: (point: Point) => void, onInvalid: () => void): LookupForm {
  const { control, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { lat: "", lon: "" },
  });

  function put(axis: Axis, text: string): void {
    setValue(axis, text);
    clearErrors(axis);
  }

  function fill({ lat, lon }: Point): void {
    put("lat", plainNumber(lat));
    put("lon", plainNumber(lon));
  }

  function change(axis: Axis, text: string): void {
    // A pair that is being typed is not whole yet, so only a pasted one is split at once.
    const pasted = Math.abs(text.length - getValues(axis).length) !== 1;
    const pair = pasted && parsePairInField(text);
    if (pair) fill(pair);
    else put(axis, text);
  }

  function find(): void {
    const pairs = Object.values(getValues()).flatMap((text) => parsePairInField(text) ?? []);
    if (pairs.length === 1) fill(pairs[0]);
    void handleSubmit((point) => onFind(point), onInvalid)();
  }

  return { control, change, fill, find };
}
