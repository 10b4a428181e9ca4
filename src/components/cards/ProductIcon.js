import { getProductIconName } from '../../services/products/productIcons.js';
import { SIZES } from '../../styles/tokens.js';
import { getTileShape, IconTile } from '../common/IconTile.js';
import { LibraryImage } from './LibraryImage.js';

/** The product's photo, or else an icon that follows from its name. */
export function ProductIcon({ product, tone, size = SIZES.tile }) {
  if (product.photoPath) return <LibraryImage path={product.photoPath} style={getTileShape(size)} />;
  return <IconTile icon={getProductIconName(product.name)} tone={tone} size={size} />;
}
