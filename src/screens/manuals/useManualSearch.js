import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '../../components/common/feedback.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { findNearestHitIndex, searchManual } from '../../services/viewer/searchManual.js';
import { getPageTopics } from './pageTopics.js';

const DEBOUNCE_MILLISECONDS = 200;

function useDebouncedQuery(text) {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timeout = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, [text]);
  return text.trim() === '' ? '' : query;
}

/** Holds the search text and the current hit. `showPage` is called with the page of each hit to show. */
export function useManualSearch(manual, pageNumber, showPage) {
  const [text, setText] = useState('');
  const [selection, setSelection] = useState(null);
  const query = useDebouncedQuery(text);
  const hitsQuery = useServiceQuery(searchManual, [manual.id, query], {
    topics: getPageTopics(manual),
    isEnabled: query !== '',
  });
  const hasResult = hitsQuery.isSuccess;
  const hits = hitsQuery.data ?? [];
  // After a swipe to another page, the count follows the page.
  const isSelectionShown = selection?.query === query && hits[selection.hitIndex]?.pageNumber === pageNumber;
  const hitIndex = isSelectionShown ? selection.hitIndex : findNearestHitIndex(hits, pageNumber);
  const currentHit = hits[hitIndex] ?? null;

  function selectHit(index) {
    const wrappedIndex = (index + hits.length) % hits.length;
    setSelection({ query, hitIndex: wrappedIndex });
    showPage(hits[wrappedIndex].pageNumber);
  }

  const showNearestHit = useEffectEvent(() => {
    if (currentHit) showPage(currentHit.pageNumber);
  });
  useEffect(() => {
    if (hasResult) showNearestHit();
  }, [hasResult, query]);

  useEffect(() => {
    if (hitsQuery.error) showErrorToast(hitsQuery.error);
  }, [hitsQuery.error]);

  return {
    text,
    query,
    hasResult,
    hitCount: hits.length,
    hitIndex,
    currentHit,
    changeText: setText,
    showNextHit: () => selectHit(currentHit?.pageNumber === pageNumber ? hitIndex + 1 : hitIndex),
    showPreviousHit: () => selectHit(hitIndex - 1),
  };
}
