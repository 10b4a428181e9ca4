import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { parseProductLink } from '../services/products/productLink.js';
import { openTab } from './openTab.js';

/** Opens Ask for the product of a scanned appliance label. */
export function LinkEffects() {
  const { appLinks } = useServiceContext();
  const navigation = useNavigation();

  useEffect(
    () =>
      appLinks.addLinkListener((url) => {
        const productId = parseProductLink(url);
        if (productId) openTab(navigation, 'Ask', { productId });
      }),
    [appLinks, navigation],
  );

  return null;
}
