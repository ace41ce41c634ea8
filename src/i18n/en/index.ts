import { about } from "./about";
import { common } from "./common";
import { coordinates } from "./coordinates";
import { favorites } from "./favorites";
import { lookup } from "./lookup";
import { map } from "./map";
import { reading } from "./reading";
import { settings } from "./settings";
import { storage } from "./storage";

export const en = { about, common, coordinates, favorites, lookup, map, reading, settings, storage } as const;
