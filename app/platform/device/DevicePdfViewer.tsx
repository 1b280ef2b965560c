import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../services';

export function DevicePdfViewer({ uri, onLoad, onPageChange, onError }: PdfViewerProps): ReactNode {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Pdf
      key={uri}
      source={source}
      trustAllCerts={false}
      style={styles.pdf}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={(error) =>
        onError(/password/i.test(String(error)) ? 'passwordProtected' : 'damaged')
      }
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
