export const about = {
  title: "About data sources",
  summary: "Credits, accuracy and what leaves this phone",
  accuracy: {
    title: "How far to trust a height",
    paragraphs: [
      "Heights come from a grid of about 30 m, coarser at sea. The grid blunts summits and cliffs, and can include trees and buildings.",
      "They are not survey grade, and not for navigation.",
    ],
  },
  privacy: {
    title: "What leaves this phone",
    paragraphs: [
      "The coordinates whose height you need go to the elevation service, encrypted, with nothing else. That includes your position when you read it on the Map tab.",
      "Requests for map tiles reveal the area in view to the tile servers. Like any server, these see your internet address.",
      "Favorites, routes and names stay here unless you share them. There is no account and no tracking.",
    ],
  },
  heights: {
    title: "Elevation data",
    paragraphs: [
      "Served by Open Topo Data from SRTM, Mapzen's terrain tiles and ETOPO1, which draw on these sources:",
      "ArcticDEM: created from DigitalGlobe, Inc., imagery and funded under National Science Foundation awards 1043681, 1559691 and 1542736.",
      "Australia: © Commonwealth of Australia (Geoscience Australia) 2017.",
      "Austria: © offene Daten Österreichs – Digitales Geländemodell (DGM) Österreich.",
      "Canada: contains information licensed under the Open Government Licence – Canada.",
      "Europe: produced using Copernicus data and information funded by the European Union – EU-DEM layers.",
      "ETOPO1: U.S. National Oceanic and Atmospheric Administration.",
      "Mexico: INEGI, Continental relief, 2016.",
      "New Zealand: Crown copyright © 2011 Land Information New Zealand and the New Zealand Government (all rights reserved).",
      "Norway: © Kartverket.",
      "United Kingdom: © Environment Agency copyright and/or database right 2015. All rights reserved.",
      "3DEP (formerly NED), GMTED2010 and SRTM: courtesy of the U.S. Geological Survey.",
    ],
  },
  maps: {
    title: "Maps",
    paragraphs: [
      "Base map: OpenFreeMap, © OpenMapTiles, data from OpenStreetMap.",
      "Overlay: OpenTopoMap-R, data © OpenStreetMap contributors. Its host runs on donations.",
      "Coastline: Natural Earth. Presets: OpenStreetMap and Wikipedia.",
    ],
  },
} as const;
