import { lazy, Suspense } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PdfViewProps } from '../services/types';

const Pdf = lazy(() => import('react-native-pdf'));

const MAX_ZOOM_SCALE = 6;
// Both native views send this text; the library has no error codes.
const PASSWORD_ERROR_TEXT = 'Password required';

export function PdfView({ uri, onPageChange, onError, onLinkPress }: PdfViewProps) {
  const loadingIndicator = <ActivityIndicator style={styles.fill} />;
  return (
    <Suspense fallback={loadingIndicator}>
      <Pdf
        source={{ uri }}
        style={styles.fill}
        maxScale={MAX_ZOOM_SCALE}
        renderActivityIndicator={() => loadingIndicator}
        onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
        onPageChanged={onPageChange}
        onError={({ message }) =>
          onError(message.includes(PASSWORD_ERROR_TEXT) ? 'passwordProtected' : 'damaged')
        }
        onPressLink={onLinkPress}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  // The library's default background is light gray, also in the dark theme.
  fill: { flex: 1, backgroundColor: 'transparent' },
});
