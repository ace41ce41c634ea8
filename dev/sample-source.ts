import { ElevationError, type ElevationSource } from "@/services/elevation-source";
import { wait } from "@/utils/wait";
import { isOn } from "./switches";
import { sampleHeight } from "./world/terrain";

export const sampleSource: ElevationSource = {
  name: "Sample terrain",
  whenFree: () => Promise.resolve(),
  async getElevations(points) {
    // Each call shows in the browser's performance timeline, where the tests count them too.
    performance.mark("elevation-call", { detail: points });
    if (isOn("timeout")) {
      await wait(10_000);
      throw new ElevationError("timeout");
    }
    await wait(isOn("delay") ? 2000 : 80);
    if (isOn("refuse")) throw new ElevationError("busy");
    return points.map(({ lat, lon }) => sampleHeight(lat, lon));
  },
};
