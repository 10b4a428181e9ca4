import QRCode from 'qrcode';
import { createProductLink } from '../products/productLink.js';
import { createYieldControl } from '../yieldControl.js';
import { formatModelName, listChosenRooms } from './productSelection.js';

// A four-module quiet zone is the minimum of the QR standard. Level M still reads with 15% of the code damaged.
const QR_CODE_OPTIONS = { type: 'svg', margin: 4, errorCorrectionLevel: 'M', color: { dark: '#1F1633' } };

/** Returns { productId, name, modelName, qrCodeSvg } for each of `productIds`, room by room. */
export async function buildLabels(context, productIds) {
  const rooms = await listChosenRooms(context, productIds);
  const yieldControl = createYieldControl();
  const labels = [];
  for (const product of rooms.flatMap((room) => room.products)) {
    const qrCodeSvg = await QRCode.toString(createProductLink(product.id), QR_CODE_OPTIONS);
    labels.push({
      productId: product.id,
      name: product.name,
      modelName: formatModelName(product),
      qrCodeSvg,
    });
    await yieldControl();
  }
  return labels;
}
