#import "page.typ": colors

#let bar-colors = (
  primary: colors.primary,
  warning: rgb("#FB923C"),
  danger: rgb("#DC2626"),
  muted: rgb("#94A3B8"),
)
#let plot-height = 27mm
#let max-axis-label-count = 7

#let draw-bar-list(chart) = {
  if chart.items.len() == 0 { return text(fill: colors.muted, chart.empty_text) }
  let max-count = calc.max(1, ..chart.items.map(array.last))
  let draw-bar(count) = box(width: 100%, height: 1.6mm, radius: 1mm, fill: colors.border, box(
    width: 100% * count / max-count,
    height: 100%,
    radius: 1mm,
    fill: bar-colors.at(chart.tone),
  ))
  grid(
    columns: (3fr, 2fr, auto),
    gutter: 3.2mm,
    align: (left + horizon, left + horizon, right + horizon),
    ..chart.items.map(((label, count)) => (label, draw-bar(count), strong(str(count)))).flatten(),
  )
}

#let draw-column(chart, index, max-count) = stack(
  dir: btt,
  ..chart.series.map(series => rect(
    width: 70%,
    height: plot-height * series.values.at(index) / max-count,
    fill: bar-colors.at(series.tone),
  )),
)

#let draw-column-chart(chart) = {
  let indexes = range(chart.labels.len())
  let totals = indexes.map(index => chart.series.map(series => series.values.at(index)).sum())
  let max-count = calc.max(1, ..totals)
  let label-step = calc.ceil(indexes.len() / max-axis-label-count)
  let draw-label(index) = if calc.rem(index, label-step) == 0 {
    place(top + center, dy: 1.5mm, box(width: 14mm, chart.labels.at(index)))
  }
  set text(size: 7pt, fill: colors.muted)
  grid(
    columns: (7mm, ..indexes.map(_ => if indexes.len() < 7 { 14mm } else { 1fr })),
    rows: (plot-height, 4mm),
    align: center + bottom,
    grid.hline(start: 1, stroke: 0.5pt + colors.border),
    grid.cell(align: left + top, move(dy: -1mm, str(max-count))),
    ..indexes.map(index => draw-column(chart, index, max-count)),
    grid.hline(start: 1, stroke: 0.5pt + colors.border),
    grid.cell(align: left + top, move(dy: -1mm, "0")),
    ..indexes.map(draw-label),
  )
  for series in chart.series {
    box(square(size: 1.8mm, radius: 0.4mm, fill: bar-colors.at(series.tone)))
    h(1mm) + series.label + h(4mm)
  }
}

#let draw-chart-row(section) = block(above: 7mm, breakable: false, grid(
  columns: section.charts.map(chart => if chart.kind == "column-chart" { 2fr } else { 1fr }),
  column-gutter: 9mm,
  ..section.charts.map(chart => {
    heading(level: 2, chart.title)
    v(1mm)
    set text(size: 8pt)
    if chart.kind == "column-chart" { draw-column-chart(chart) } else { draw-bar-list(chart) }
  }),
))
