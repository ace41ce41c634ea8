export const chart = {
  route:
    "Elevation profile over {{distance}}, between {{lowest}} and {{highest}}, with {{ascent}} of ascent and {{descent}} of descent",
  points_one: "Elevation profile of 1 point, at {{lowest}}",
  points_other: "Elevation profile of {{count}} points, between {{lowest}} and {{highest}}",
  hint: "Drag along the chart to read it",
  back: "Back along the chart",
  forward: "Forward along the chart",
  noHeight: "no height",
  between: "{{from}}–{{to}}%",
  over: "{{from}}%+",
  meaning: "Colours give the grade, up or down.",
  groundMeaning: "Colours give the ground's grade. The line joins the waypoints.",
  you: "You",
  zoomOut: "Whole profile",
} as const;
