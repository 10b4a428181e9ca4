import { getToday } from '../dates.js';
import { AppError } from '../errors.js';
import { createTemporaryPath } from '../library/paths.js';
import { buildLabels } from './applianceLabels.js';
import { PAPER_SIZES } from './documents/documentShell.js';
import { renderHomeReport } from './documents/homeReportDocument.js';
import { renderLabelSheets } from './documents/labelSheetDocument.js';
import { requireEntitlement } from './entitlements.js';
import { APPLIANCE_LABELS_ID, HOME_REPORT_ID } from './extraIds.js';
import { buildHomeReport } from './homeReport.js';

const DOCUMENT_TYPES = {
  [HOME_REPORT_ID]: { buildData: buildHomeReport, renderHtml: renderHomeReport },
  [APPLIANCE_LABELS_ID]: { buildData: buildLabels, renderHtml: renderLabelSheets },
};

export function getDefaultPaperSize({ pdfPrinter }) {
  return pdfPrinter.getDefaultPaperSize();
}

/**
 * Prints an owned extra, and returns { path, mimeType, title }. The file is deleted at the next start.
 * `localization` is { t, language, direction, formatDate }, where `t` reads the extras namespace.
 */
export async function createExtraDocument(
  context,
  extraId,
  { productIds, contents, paperSize, localization },
) {
  await requireEntitlement(context, extraId);
  if (productIds.length === 0) throw new AppError('NO_PRODUCT_CHOSEN', 'productIds is empty');

  const { buildData, renderHtml } = DOCUMENT_TYPES[extraId];
  const paper = PAPER_SIZES[paperSize];
  const html = renderHtml(await buildData(context, productIds, contents), { paper, localization });
  const title = localization.t(`${extraId}.title`);
  const basePath = createTemporaryPath(context, `${title} ${getToday(context)}`);
  return { ...(await context.pdfPrinter.createPdf(html, { paper, basePath })), title };
}

export function shareExtraDocument({ shareSheet }, { path, mimeType, title }) {
  return shareSheet.shareFile(path, { mimeType, title });
}
