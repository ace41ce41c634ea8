import { paintTile, type Tile } from "./paint-tile";

self.onmessage = ({ data }: MessageEvent<Tile>) => self.postMessage(paintTile(data));
