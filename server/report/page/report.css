:root {
  --brand: #0074a8;
  --primary: #006c9d;
  --surface: #ebf5f9;
  --text: #0c1b23;
  --text-muted: #4f6470;
  --divider: #cbd9e0;
  --series: var(--brand);
  font:
    16px/1.45 'Source Sans 3 latin',
    'Source Sans 3 latin-ext',
    system-ui,
    sans-serif;
  color: var(--text);
  background: white;
  text-rendering: geometricPrecision;
  print-color-adjust: exact;
}

[data-series='Cc'] {
  --series: #c8553d;
}
[data-series='Ei'] {
  --series: #e9a820;
}
[data-series='Lo'] {
  --series: #6b8e3d;
}
[data-series='Lk'] {
  --series: #a86aa4;
}
[data-series='Dc'] {
  --series: #22333f;
}
[data-series='Nd'],
[data-series='emergences'] {
  --series: #5cc0b8;
}
[data-series='unknown'] {
  --series: #a9b8c0;
}
[data-series='falseCrawls'] {
  --series: #d6bc85;
}
[data-series='excavations'] {
  --series: #8a6a3b;
}

* {
  box-sizing: border-box;
  margin: 0;
}

header {
  padding-block: 2.75rem 2.25rem;
  color: white;
  background: var(--brand);
}
header p {
  margin-top: 0.4rem;
  font-size: 1.15rem;
}
header > *,
main {
  max-width: 54rem;
  margin-inline: auto;
  padding-inline: 1.5rem;
}
main {
  padding-block: 2rem 3rem;
}

h1 {
  font-size: 2.4rem;
  line-height: 1.1;
  overflow-wrap: anywhere;
}
h2 {
  margin-top: 2.75rem;
  padding-bottom: 0.25rem;
  border-bottom: 2px solid var(--brand);
  font-size: 1.55rem;
  color: var(--primary);
}
h3 {
  margin-bottom: 0.5rem;
  font-size: 1.1rem;
  font-weight: 600;
}
h2,
h3,
h2 + p {
  break-after: avoid;
}
h2 + p {
  margin-top: 0.6rem;
}
figure {
  margin-top: 1.5rem;
  min-width: 0;
  break-inside: avoid;
}
main p,
small,
.muted {
  color: var(--text-muted);
}
small {
  font-size: 0.85rem;
  font-weight: 400;
}

.key-figures {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 0.75rem;
}
.key-figures div {
  padding: 0.8rem 1rem;
  border-radius: 5px;
  background: var(--surface);
}
.key-figures dt {
  font-weight: 600;
}
.key-figures strong {
  display: block;
  font-size: 2.1rem;
  line-height: 1.15;
  color: var(--primary);
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 2.5rem;
}
.scrollable {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
tr,
tbody.group {
  break-inside: avoid;
}
th,
td {
  padding: 0.35rem 0.4rem;
  border-bottom: 1px solid var(--divider);
  text-align: right;
}
td {
  white-space: nowrap;
}
th {
  font-weight: inherit;
}
th:first-child {
  text-align: left;
}
thead th {
  border-color: var(--text-muted);
  font-size: 0.85rem;
  font-weight: 600;
  line-height: 1.15;
  color: var(--primary);
  vertical-align: bottom;
}
.monthly {
  min-width: 42rem;
  white-space: nowrap;
}
.monthly tr > * + * {
  text-align: center;
}
.monthly thead th {
  width: 6.333%;
}
.monthly thead th:first-child {
  width: 16%;
}
.monthly thead th:last-child {
  width: 8%;
}
.total {
  font-weight: 600;
  background: var(--surface);
}
.totals {
  table-layout: fixed;
  min-width: 40rem;
}
.totals thead th {
  width: 10%;
}
.totals thead th:first-child {
  width: 28%;
}
.totals thead th:nth-last-child(-n + 2) {
  width: 16%;
}
.totals tbody th {
  overflow-wrap: anywhere;
}
.totals small {
  display: inline-block;
  min-width: 2.5em;
}
.group tr:first-child {
  font-weight: 600;
}
.group tr + tr {
  font-size: 0.9rem;
  color: var(--text-muted);
}
.group tr + tr > * {
  padding-top: 0;
}
.group tr + tr th {
  padding-left: 1.2rem;
}
.group tr:not(:last-child) > * {
  padding-bottom: 0.1rem;
  border: 0;
}
.bars th {
  white-space: nowrap;
}
.bars td:first-of-type {
  width: 100%;
}
.bars svg {
  display: block;
}

svg rect {
  fill: var(--series);
}
/* Each column of the chart stands above its column in the table. */
.chart {
  display: block;
  width: 76%;
  margin-left: 16%;
  font-size: 18px;
  text-anchor: middle;
}
.chart line {
  stroke: var(--text-muted);
}
.chart text {
  fill: currentColor;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.1rem;
  padding: 0 0 0.6rem;
  font-size: 0.9rem;
  list-style: none;
}
.legend li::before {
  content: '';
  display: inline-block;
  width: 0.7em;
  height: 0.7em;
  margin-right: 0.4em;
  border-radius: 2px;
  background: var(--series);
}

.methods {
  margin-top: 0.6rem;
  padding-left: 1.1rem;
  font-size: 0.9rem;
  color: var(--text-muted);
  break-inside: avoid;
}

@media screen and (max-width: 40rem) {
  .key-figures {
    grid-template-columns: 1fr 1fr;
  }
  .columns {
    grid-template-columns: 1fr;
  }
}

@page {
  margin: 16mm;
  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font-size: 9pt;
  }
}

@media print {
  :root {
    font-size: 10pt;
  }
  header {
    border-radius: 5px;
  }
  header > *,
  main {
    max-width: none;
  }
  main {
    padding: 1rem 0 0;
  }
  .scrollable {
    overflow: visible;
  }
}
