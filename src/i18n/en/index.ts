import { about } from "./about";
import { analysis } from "./analysis";
import { backup } from "./backup";
import { bulk } from "./bulk";
import { chart } from "./chart";
import { common } from "./common";
import { coordinates } from "./coordinates";
import { favorites } from "./favorites";
import { files } from "./files";
import { gpx } from "./gpx";
import { lookup } from "./lookup";
import { map } from "./map";
import { reading } from "./reading";
import { route } from "./route";
import { settings } from "./settings";
import { storage } from "./storage";

export const en = {
  about,
  analysis,
  backup,
  bulk,
  chart,
  common,
  coordinates,
  favorites,
  files,
  gpx,
  lookup,
  map,
  reading,
  route,
  settings,
  storage,
} as const;
