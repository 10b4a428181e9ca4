import { BRAND, renderDocument } from './documentShell.js';
import { createTrustedMarkup, html } from './html.js';

const LABELS_PER_ROW = 3;
const ROWS_PER_SHEET = 4;
const LABELS_PER_SHEET = LABELS_PER_ROW * ROWS_PER_SHEET;

// Four rows and the heading fit the shorter paper, US Letter, even if a web view prints them 8% larger.
const STYLES = `
  .sheet + .sheet { break-before: page; page-break-before: always; }
  header { display: flex; justify-content: space-between; gap: 12pt; padding: 0 4pt 6pt; font-size: 8.5pt; }
  header .brand { color: var(--accent-text); }
  .row { font-size: 0; }
  .cell { display: inline-block; width: 33.33%; padding: 4pt; vertical-align: top; }
  .label {
    display: flex; flex-direction: column; align-items: center; height: 152pt; overflow: hidden;
    border: 0.75pt dashed #A59ABD; border-radius: 14pt; text-align: center;
  }
  .heading { display: flex; flex: 1; flex-direction: column; justify-content: flex-end; width: 100%; padding: 5pt 8pt 0; }
  .name { max-height: 2.4em; overflow: hidden; font-size: 11.5pt; font-weight: 800; line-height: 1.2; }
  .name.long { max-height: 3.6em; font-size: 7.5pt; }
  .model { overflow: hidden; font-size: 7.5pt; text-overflow: ellipsis; white-space: nowrap; }
  .label > svg { flex: none; width: 88pt; height: 88pt; }
  .hint { width: 100%; padding: 4pt; background: var(--tint); color: var(--accent-text); font-size: 8pt; font-weight: 700; }
`;
const MAX_LARGE_NAME_LENGTH = 34;

function splitIntoGroups(items, groupSize) {
  const groupCount = Math.ceil(items.length / groupSize);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}

function renderLabel({ name, modelName, qrCodeSvg }, t) {
  return html`<div class="cell">
    <div class="label">
      <div class="heading">
        <p class="name ${name.length > MAX_LARGE_NAME_LENGTH && 'long'}" dir="auto">${name}</p>
        <p class="model secondary" dir="auto">${modelName}</p>
      </div>
      ${createTrustedMarkup(qrCodeSvg)}
      <p class="hint">${t('labels.hint')}</p>
    </div>
  </div>`;
}

function renderSheet(labels, t) {
  const rows = splitIntoGroups(labels, LABELS_PER_ROW).map(
    (rowLabels) => html`<div class="row unbroken">${rowLabels.map((label) => renderLabel(label, t))}</div>`,
  );
  return html`<section class="sheet">
    <header>${BRAND}<span class="secondary">${t('labels.instructions')}</span></header>
    ${rows}
  </section>`;
}

export function renderLabelSheets(labels, { paper, localization }) {
  const { t } = localization;
  const body = splitIntoGroups(labels, LABELS_PER_SHEET).map((sheetLabels) => renderSheet(sheetLabels, t));
  return renderDocument({ title: t('appliance_labels.title'), styles: STYLES, body, paper, localization });
}
