import { ProductDetailScreen } from './ProductDetailScreen.js';
import { ProductFormScreen } from './ProductFormScreen.js';
import { ReceiptScreen } from './ReceiptScreen.js';

export const PRODUCT_ROUTES = [
  { name: 'ProductForm', component: ProductFormScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'ProductDetail', component: ProductDetailScreen },
  { name: 'Receipt', component: ReceiptScreen },
];
