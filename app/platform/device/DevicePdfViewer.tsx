import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '@/platform/services';

/** react-native-pdf's `fitPolicy` value. */
const FIT_WIDTH = 0;
// The default of 3 is too little to read the small print of a scan on a phone.
const MAX_SCALE = 5;
// Replaces the library's light grey, so that the theme's color shows between pages.
const BACKGROUND_COLOR = 'transparent';

/** Android reloads the document when a native prop changes, so each is constant for a `uri`. */
export function DevicePdfViewer({
  uri,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewerProps): ReactNode {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Pdf
      key={uri}
      source={source}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      style={styles.pdf}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      // Both platforms report "Password required or incorrect password."
      onError={(error) =>
        onError(/password required/i.test(String(error)) ? 'passwordProtected' : 'damaged')
      }
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: BACKGROUND_COLOR } });
