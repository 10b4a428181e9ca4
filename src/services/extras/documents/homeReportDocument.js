import { BRAND, renderDocument } from './documentShell.js';
import { HOME_REPORT_STYLES } from './homeReportStyles.js';
import { html } from './html.js';

// <bdi> keeps the user's text in its own direction, so a Latin serial number is not reordered in an Arabic report.

function renderFacts({ product, warranty }, { t, formatDate }) {
  const facts = [
    ['brand', product.brand],
    ['model', product.model],
    ['serial', product.serial],
    ['purchaseDate', product.purchaseDate && formatDate(product.purchaseDate)],
    ['warrantyLength', product.warrantyMonths && t('report.months', { count: product.warrantyMonths })],
    ['warrantyEnd', warranty && formatDate(warranty.endDate)],
  ].filter(([, value]) => value);
  if (facts.length === 0) return html`<p class="secondary">${t('report.noDetails')}</p>`;
  const items = facts.map(
    ([name, value]) =>
      html`<div>
        <dt>${t(`report.facts.${name}`)}</dt>
        <dd><bdi>${value}</bdi></dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

function renderCompletions({ recentDates, earlierCount }, { t, formatDate }) {
  if (recentDates.length === 0) return html`<span class="secondary">${t('report.neverDone')}</span>`;
  const dates = recentDates.map((date, index) => {
    const separator = index < recentDates.length - 1 && t('report.listSeparator');
    return html`<span class="date">${formatDate(date)}${separator}</span> `;
  });
  const remainder = earlierCount > 0 && t('report.earlier', { count: earlierCount });
  return html`${dates}<span class="date secondary">${remainder}</span>`;
}

function renderMaintenance(tasks, localization) {
  const { t, formatDate } = localization;
  const rows = tasks.map(
    (task) =>
      html`<tr>
        <td>
          <strong><bdi>${task.title}</bdi></strong>
          <p class="secondary">${t('report.interval', { count: task.intervalDays })}</p>
        </td>
        <td>${renderCompletions(task, localization)}</td>
        <td>${formatDate(task.dueDate)}</td>
      </tr>`,
  );
  return html`<div class="panel">
    <table>
      <tr>
        <th>${t('report.maintenance')}</th>
        <th>${t('report.doneOn')}</th>
        <th>${t('report.nextDue')}</th>
      </tr>
      ${rows}
    </table>
  </div>`;
}

function renderProduct(entry, localization) {
  const { product, warranty, tasks, notes, photoUri } = entry;
  const { t } = localization;
  return html`<article class="product">
    <div class="summary">
      ${photoUri && html`<img class="photo" src="${photoUri}" alt="" />`}
      <div class="details">
        <div class="title">
          <h3><bdi>${product.name}</bdi></h3>
          ${warranty && html`<span class="status ${warranty.status}">${t(`report.warranty.${warranty.status}`)}</span>`}
        </div>
        ${renderFacts(entry, localization)}
      </div>
    </div>
    ${tasks.length > 0 && renderMaintenance(tasks, localization)}
    ${notes && html`<p class="panel" dir="auto"><span class="notes">${notes}</span></p>`}
  </article>`;
}

function renderRoom({ room, entries }, localization) {
  const { t } = localization;
  const heading = html`<div class="room">
    <h2><bdi>${room ?? t('noRoom')}</bdi></h2>
    <span class="secondary">${t('productCount', { count: entries.length })}</span>
  </div>`;
  // The heading shares a block with the first product, so that it is never the last line of a page.
  return entries.map(
    (entry, index) =>
      html`<div class="unbroken">
        ${index === 0 && heading}
        <div class="entry">${renderProduct(entry, localization)}</div>
      </div>`,
  );
}

export function renderHomeReport({ date, totals, rooms }, { paper, localization }) {
  const { t, formatDate } = localization;
  const title = t('home_report.title');
  const totalTiles = Object.entries(totals).map(
    ([name, count]) =>
      html`<p class="total">
        <strong>${count}</strong><span class="secondary">${t(`report.totals.${name}`)}</span>
      </p>`,
  );
  const body = html`<header class="cover">
      ${BRAND}
      <h1>${title}</h1>
      <p>${t('report.subtitle', { date: formatDate(date) })}</p>
    </header>
    <div class="totals">${totalTiles}</div>
    ${rooms.map((room) => renderRoom(room, localization))}
    <footer class="secondary">${t('report.footer')}</footer>`;
  return renderDocument({ title, styles: HOME_REPORT_STYLES, body, paper, localization });
}
