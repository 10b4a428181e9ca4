import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/common/StateView.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getLibraryFileUri } from '../../services/library/libraryFiles.js';
import { PagePager } from './PagePager.js';

function PdfPages({ manual, pageNumber, onPageChange, fallback }) {
  const { t } = useTranslation('viewer');
  const { PdfView } = useServiceContext();
  const palette = usePalette();
  const uriQuery = useServiceQuery(getLibraryFileUri, [manual.filePath], { topics: [] });
  if (!uriQuery.data) return <QueryFallback query={uriQuery} />;
  return (
    <PdfView
      uri={uriQuery.data}
      pageNumber={pageNumber}
      onPageChange={onPageChange}
      backgroundColor={palette.background}
      accessibilityLabel={t('pages.document', { title: manual.title })}
      fallback={fallback}
    />
  );
}

/** Shows a PDF in the system's view, which cannot draw hits or a citation, and anything else as page images. */
export function OriginalPages(props) {
  const { manual, pageNumber, query, citation, onPageChange } = props;
  const pager = <PagePager key={manual.pageCount} {...props} />;
  if (manual.fileType !== 'pdf' || query !== '' || citation) return pager;
  return <PdfPages manual={manual} pageNumber={pageNumber} onPageChange={onPageChange} fallback={pager} />;
}
