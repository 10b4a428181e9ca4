import { createTrustedMarkup, html } from './html.js';

/** Sizes are in points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842, margin: 36 },
  letter: { width: 612, height: 792, margin: 36 },
};

// The documents use system fonts: a web view may print before an embedded font has loaded.
const BASE_STYLES = `
  :root {
    --accent: #7C3AED; --accent-text: #5B21B6; --tint: #F3E8FF; --wash: #FBFAFF;
    --text: #1F1633; --secondary: #6B5E82; --outline: #EADCFB;
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body {
    font: 9.5pt/1.4 system-ui, -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif;
    color: var(--text); overflow-wrap: anywhere;
  }
  .secondary { color: var(--secondary); }
  .unbroken { break-inside: avoid; page-break-inside: avoid; }
  .brand { display: inline-flex; align-items: center; gap: 4pt; font-weight: 800; white-space: nowrap; }
  .brand svg { width: 1em; height: 1.2em; }
`;

const PAGE_MARK = html`<svg viewBox="0 0 20 24" fill="currentColor">
  <path d="M3 0h8v6a3 3 0 0 0 3 3h6v12a3 3 0 0 1-3 3H3a3 3 0 0 1-3-3V3a3 3 0 0 1 3-3z" />
  <path d="M13 0l7 7h-5a2 2 0 0 1-2-2z" opacity="0.55" />
</svg>`;

export const BRAND = html`<span class="brand">${PAGE_MARK}Dogear</span>`;

/** Returns a complete HTML document. Its content security policy allows no script and no request. */
export function renderDocument({ title, styles, body, paper, localization }) {
  const pageStyles = `@page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }`;
  const styleElement = createTrustedMarkup(`<style>${pageStyles}${BASE_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="${localization.language}" dir="${localization.direction}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}
