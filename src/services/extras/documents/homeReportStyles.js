export const HOME_REPORT_STYLES = `
  .cover {
    position: relative; overflow: hidden; padding: 20pt 24pt 22pt; border-radius: 20pt; color: #FFFFFF;
    background: #5B21B6 linear-gradient(120deg, #5B21B6, #7C3AED 55%, #DB2777);
  }
  .cover::after {
    content: ''; position: absolute; top: -80pt; inset-inline-end: -40pt; width: 210pt; height: 210pt;
    border-radius: 50%; background: rgba(255, 255, 255, 0.1);
  }
  h1 { margin-top: 22pt; font-size: 28pt; font-weight: 800; line-height: 1.2; }
  .totals { display: flex; gap: 8pt; margin-top: 10pt; }
  .total { flex: 1; padding: 9pt 14pt; border: 0.75pt solid var(--outline); border-radius: 14pt; }
  .total strong { display: block; color: var(--accent-text); font-size: 18pt; font-weight: 800; line-height: 1.2; }

  .room { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; padding: 18pt 4pt 0; }
  h2 { font-size: 14pt; font-weight: 800; }
  .room .secondary { flex: none; }

  .entry { padding-top: 8pt; }
  .product { padding: 12pt; border: 0.75pt solid var(--outline); border-radius: 16pt; }
  .summary { display: flex; align-items: flex-start; gap: 12pt; }
  .photo { flex: none; width: 96pt; height: 96pt; border-radius: 11pt; object-fit: cover; }
  .details { flex: 1; min-width: 0; }
  .title { display: flex; align-items: flex-start; justify-content: space-between; gap: 10pt; }
  h3 { font-size: 12.5pt; font-weight: 800; line-height: 1.3; }
  .status { flex: none; padding: 2pt 8pt; border-radius: 10pt; font-size: 8pt; font-weight: 700; }
  .status.active { background: #ECFDF3; color: #15803D; }
  .status.ending { background: #FFF4E5; color: #B45309; }
  .status.expired { background: #F1EEF6; color: var(--secondary); }
  dl { display: flex; flex-wrap: wrap; }
  dl div { width: 33.33%; padding-top: 7pt; padding-inline-end: 8pt; }
  dt, th { color: var(--secondary); font-size: 7.5pt; font-weight: 500; text-align: start; }
  dd { font-weight: 700; }

  .panel { margin-top: 10pt; padding: 7pt 10pt; border-radius: 11pt; background: var(--wash); }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { padding-bottom: 3pt; }
  th:first-child { width: 32%; }
  th:last-child { width: 20%; }
  td { padding: 4pt 0; padding-inline-end: 8pt; border-top: 0.75pt solid var(--outline); font-size: 8.5pt; vertical-align: top; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  .date { display: inline-block; }
  .notes { white-space: pre-wrap; }
  footer { padding: 14pt 4pt 0; font-size: 8pt; break-before: avoid; }
`;
