// Six labels a page, with dashed lines to cut along.

#import "page.typ": apply-page-layout, colors, data

#show: apply-page-layout.with(
  title: "Checkpoint QR codes",
  company-name: data.company_name,
  footer-text: "Cut along the dashed lines and fix each label at its checkpoint.",
)

#let render-label(label) = {
  let character-count = label.name.clusters().len()
  let name-size = if character-count <= 28 { 15pt } else if character-count <= 70 { 11pt } else { 7pt }
  let location = if label.zone_name == none { () } else { (box(label.zone_name),) }
  stack(
    spacing: 2.5mm,
    text(size: name-size, weight: "bold", fill: colors.heading, label.name),
    image(bytes(label.svg), format: "svg", width: 48mm),
    text(weight: "bold")[Patrol checkpoint · Scan with Beatline],
    text(size: 7pt, fill: colors.muted, (..location, label.coordinates).join(" · ")),
  )
}

#grid(
  columns: (1fr, 1fr),
  rows: 84mm,
  inset: 4mm,
  align: center + horizon,
  ..data.labels.map(label => grid.cell(
    stroke: (paint: colors.muted, thickness: 0.4pt, dash: "dashed"),
    render-label(label),
  )),
)
