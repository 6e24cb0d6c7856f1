/** The light theme's colours. Text and shape carry every meaning, so the report prints in grey. */
export const REPORT_STYLES = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #18181b; background: #fff; font: 9.5pt/1.4 -apple-system, Inter, Roboto, Arial, sans-serif; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 10pt; border-bottom: 2pt solid #0f766e; }
h1 { margin: 0; font-size: 21pt; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 20pt 0 6pt; color: #0f766e; font-size: 13pt; break-after: avoid; }
h3 { margin: 0; font-size: 10pt; }
p { margin: 0; }
.subtitle { font-size: 11pt; }
.origin { flex: none; color: #62626b; text-align: right; }
.origin b { color: #0f766e; font-size: 11pt; }
.muted, .footnote { color: #62626b; }
.footnote { margin-top: 5pt; font-size: 8pt; break-before: avoid; }
.draw { margin-top: 4pt; break-inside: avoid; }
.user-text { white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { color: #62626b; font-size: 7.5pt; font-weight: 600; letter-spacing: 0.04em; text-align: left; text-transform: uppercase; }
th, td { padding: 2pt 8pt 2pt 0; vertical-align: top; }
thead { break-after: avoid; }
thead, tbody { border-bottom: 0.5pt solid #d4d4d8; break-inside: avoid; }
tr { break-inside: avoid; }
tbody tr:first-child td { padding-top: 4pt; }
tbody tr:last-child td { padding-bottom: 4pt; }
.numeric { padding: 2pt 0 2pt 8pt; text-align: right; }
.bar { display: inline-block; width: 65%; height: 5pt; margin-right: 6pt; overflow: hidden; border-radius: 3pt; background: #e4e4e7; }
.bar span { display: block; height: 100%; background: #0f766e; }
.high { color: #c81e1e; font-weight: 700; }
.low { color: #a14a08; font-weight: 700; }
figure { margin: 0 0 8pt; padding: 9pt 11pt 4pt; border: 0.5pt solid #d4d4d8; border-radius: 9pt; break-inside: avoid; }
figcaption { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12pt; margin-bottom: 4pt; }
.pair { display: flex; gap: 8pt; break-inside: avoid; }
.pair figure { width: calc(50% - 4pt); margin: 8pt 0 0; }
svg { display: block; width: 100%; overflow: visible; fill: #62626b; }
svg .grid { stroke: #e4e4e7; }
svg .band { fill: #e0f0ee; }
svg .marker { stroke: #8e8e97; stroke-dasharray: 3 3; }
svg .series { fill: none; stroke: #0f766e; stroke-width: 1.6; stroke-linejoin: round; }
svg .series + .series { stroke-dasharray: 5 2; }
svg .dot { fill: #0f766e; }
svg .dot.high { fill: #c81e1e; }
svg .dot.low { fill: #a14a08; }
footer { margin-top: 20pt; color: #62626b; font-size: 8pt; break-inside: avoid; }
`;
