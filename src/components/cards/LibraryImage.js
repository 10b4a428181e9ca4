import { Image } from 'expo-image';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getLibraryFileUri } from '../../services/library/libraryFiles.js';

/** An image at a library-relative `path`. It is cached in memory only, so that deleting the file deletes it. */
export function LibraryImage({ path, ...imageProps }) {
  const { data: uri } = useServiceQuery(getLibraryFileUri, [path], { topics: [] });
  return <Image accessibilityLabel="" cachePolicy="memory" {...imageProps} source={uri ? { uri } : null} />;
}
