import { useState } from "react";
import type { Fix } from "@/data/geo";
import type { LocationProblem, LocationResult } from "@/services/types";
import { useOnce } from "../useOnce";
import { useServices } from "../useServices";

export interface Locator {
  /** The only thing in the app that asks for the location. */
  locate: () => void;
  busy: boolean;
  fix: Fix | null;
  problem: LocationProblem | null;
  dismiss: () => void;
}

export function useLocate(onFound: (fix: Fix) => void): Locator {
  const { location } = useServices();
  const [result, setResult] = useState<LocationResult | null>(null);
  const [locate, busy] = useOnce(async () => {
    const found = await location.locate();
    setResult(found);
    if (found.status === "found") onFound(found.fix);
  });

  return {
    locate,
    busy,
    fix: result?.status === "found" ? result.fix : null,
    problem: result && result.status !== "found" && !busy ? result.status : null,
    dismiss: () => setResult(null),
  };
}
