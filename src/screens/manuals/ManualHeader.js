import { StackHeader } from '../../components/common/ScreenHeader.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getProduct } from '../../services/products/products.js';

export function ManualHeader({ manual, children }) {
  const { data: product } = useServiceQuery(getProduct, [manual.productId], { topics: ['products'] });
  return (
    <StackHeader title={manual.title} subtitle={product?.name}>
      {children}
    </StackHeader>
  );
}
