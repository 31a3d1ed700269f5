// The page layout, colours and fonts that all PDFs share. Import no package: Typst downloads them.

#let data = json("data.json")
// Pages in the earlier parts of the document, or none if it has a single part.
#let page-offset = json("page-offset.json")

#let colors = (
  primary: rgb("#2563EB"),
  heading: rgb("#1E3A8A"),
  text: rgb("#0F172A"),
  muted: rgb("#475569"),
  border: rgb("#E2E8F0"),
  background: rgb("#F8FAFC"),
  success: rgb("#047857"),
  warning: rgb("#9A3412"),
  danger: rgb("#B91C1C"),
)

// For any other script, Typst falls back to an installed font that has the glyph.
#let font-families = (
  "Noto Sans",
  "Noto Sans Arabic",
  "Noto Sans Hebrew",
  "Noto Sans Devanagari",
  "Noto Sans Thai",
  "Noto Sans CJK SC",
  "DejaVu Sans",
  "Arial",
)

#let page-number = context if page-offset == none [
  Page #here().page() of #counter(page).final().first()
] else [
  Page #(page-offset + here().page())
]

#let apply-page-layout(title: "", company-name: "", footer-text: "", body) = {
  set document(title: title, author: company-name)
  set text(font: font-families, size: 9pt, fill: colors.text)
  set page(
    paper: "a4",
    margin: (x: 14mm, top: 24mm, bottom: 18mm),
    header: grid(
      columns: (auto, auto, 1fr),
      column-gutter: (2mm, 10mm),
      align: (horizon, horizon, horizon + right),
      image("logo.svg", height: 7mm),
      text(size: 12pt, weight: "bold", fill: colors.heading)[Beatline],
      text(weight: "bold", fill: colors.muted, company-name),
    ),
    footer: text(size: 7.5pt, fill: colors.muted, grid(
      columns: (1fr, auto),
      column-gutter: 10mm,
      footer-text,
      page-number,
    )),
  )
  show heading.where(level: 1): set text(size: 19pt, fill: colors.heading)
  show heading.where(level: 2): set text(size: 11pt)
  show heading.where(level: 2): set block(above: 7mm, below: 3mm)
  body
}
