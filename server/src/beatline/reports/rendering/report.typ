// Draws a `DocumentPart`. sections.py defines the data of each kind of section.

#import "page.typ": apply-page-layout, colors, data
#import "charts.typ": draw-chart-row

#show: apply-page-layout.with(
  title: data.title,
  company-name: data.company_name,
  footer-text: data.footer_text,
)

// Typst does not break a word that is wider than its cell.
#show regex("[\p{Latin}\p{Cyrillic}\p{Greek}\d_]{19,}"): word => (
  word.text.clusters().chunks(6).map(chunk => box(chunk.join())).join()
)

#let draw-caption(value) = text(size: 7.5pt, fill: colors.muted, value)

#let draw-fact-grid(section) = block(above: 5mm, grid(
  columns: (1fr,) * 4,
  gutter: 5mm,
  ..section.items.map(item => stack(
    spacing: 2mm,
    draw-caption(item.label),
    text(fill: colors.at(item.tone), item.value),
  )),
))

#let draw-figure-cards(section) = block(
  above: 6mm,
  stroke: 0.6pt + colors.border,
  radius: 2.5mm,
  fill: colors.background,
  breakable: false,
  grid(
    columns: (1fr,) * section.items.len(),
    inset: 3.5mm,
    stroke: (x, _) => if x > 0 { (left: 0.6pt + colors.border) },
    ..section.items.map(item => stack(
      spacing: 2.6mm,
      draw-caption(item.label),
      text(size: 13pt, weight: "bold", fill: colors.at(item.tone), item.value),
      ..if item.note != "" { (draw-caption(item.note),) },
    )),
  ),
)

#let draw-notice(message) = block(
  width: 100%,
  inset: 5mm,
  radius: 2.5mm,
  fill: colors.background,
  align(center, text(fill: colors.muted, message)),
)

#let draw-inline-value(item) = box({
  text(size: 7pt, fill: colors.muted, item.label + " ")
  text(size: 7pt, weight: "bold", fill: colors.at(item.tone), item.value)
})

#let draw-cell(cell) = {
  if type(cell) == str { return cell }
  if type(cell) == array { return cell.map(draw-inline-value).join(h(2mm, weak: true)) }
  text(fill: colors.at(cell.tone), cell.text)
  for detail in cell.details.filter(detail => detail != "") {
    text(size: 7pt, fill: colors.muted, "\n" + detail)
  }
}

#let draw-table(section) = {
  heading(level: 2, section.title)
  if section.rows.len() == 0 {
    draw-notice(section.empty_text)
  } else {
    set text(size: 8pt)
    set par(leading: 0.55em)
    set table.cell(breakable: section.has_long_rows)
    let draw-shaded-cell(value) = table.cell(fill: colors.background, strong(value))
    table(
      columns: section.columns.map(column => column.width * 1fr),
      align: section.columns.map(column => if column.is_numeric { right } else { left }),
      inset: (x: 1.6mm, y: 2mm),
      stroke: (x: none, y: 0.5pt + colors.border),
      table.header(..section.columns.map(column => draw-shaded-cell(column.label))),
      ..section.rows.map(row => row.map(draw-cell)).flatten(),
      ..if section.total_row != none { section.total_row.map(draw-shaded-cell) },
    )
  }
}

#let draw-photo-grid(section) = {
  heading(level: 2, section.title)
  grid(
    columns: (1fr, 1fr),
    gutter: 4mm,
    ..section.file_names.map(file-name => block(
      radius: 2.5mm,
      clip: true,
      breakable: false,
      fill: colors.background,
      image(file-name, width: 100%, height: 66mm, fit: "contain"),
    )),
  )
}

#let section-renderers = (
  chart-row: draw-chart-row,
  fact-grid: draw-fact-grid,
  figure-cards: draw-figure-cards,
  footnote: section => block(above: 4mm, draw-caption(section.text)),
  notice: section => block(above: 7mm, draw-notice(section.text)),
  paragraph: section => heading(level: 2, section.title) + par(section.text),
  photo-grid: draw-photo-grid,
  table: draw-table,
)

#if data.is_first { heading(data.title) }
#for section in data.sections { section-renderers.at(section.kind)(section) }
