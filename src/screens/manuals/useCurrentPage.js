import { useEffect, useState } from 'react';
import { useServiceContext } from '../../context/ServiceContext.js';
import { saveLastViewedPage } from '../../services/manuals/manuals.js';
import { clampPageNumber } from '../../services/viewer/viewerPages.js';

/** Returns [pageNumber, setPageNumber], and saves the page as the one at which the manual next opens. */
export function useCurrentPage(manual, initialPageNumber) {
  const context = useServiceContext();
  const [requestedPageNumber, setPageNumber] = useState(initialPageNumber);
  const pageNumber = clampPageNumber(requestedPageNumber, manual.pageCount);

  useEffect(() => {
    // Reading must go on when the disk is full, so a failed write only loses the position.
    saveLastViewedPage(context, manual.id, pageNumber).catch(() => {});
  }, [context, manual.id, pageNumber]);

  return [pageNumber, setPageNumber];
}
