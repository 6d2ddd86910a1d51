import { useQuery } from '@tanstack/react-query';
import { hasPdfHeader } from '@yardbook/core/references/pdfFiles';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, radii, spacing } from '../theme';
import { AppText } from '../ui/AppText';
import { EmptyView } from '../ui/EmptyView';
import { LoadingView } from '../ui/LoadingView';
import { useOpenLink } from './useOpenLink';

const FAILURE_VIEWS = {
  damaged: {
    picture: 'file-alert-outline',
    title: 'File is missing or damaged',
    message: 'Yardbook can’t show this PDF.',
  },
  passwordProtected: {
    picture: 'file-lock-outline',
    title: 'This PDF needs a password',
    message: 'Yardbook can’t unlock it. Share it to a PDF app and enter the password there.',
  },
} as const;

type PdfFailure = keyof typeof FAILURE_VIEWS;

interface PdfDocumentProps {
  /** A FileStore path. The file must not change while it is shown. */
  path: string;
  /** The buttons under the failure message. A missing file is reported as `damaged`. */
  renderFailureActions?: (failure: PdfFailure) => ReactNode;
}

function PdfContent({ path, renderFailureActions }: PdfDocumentProps) {
  const styles = useStyles();
  const { files, PdfView } = useServices();
  const openLink = useOpenLink();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [viewFailure, setViewFailure] = useState<PdfFailure>();
  // The native view can stay blank, without an error, on a file that is not a PDF.
  const headerQuery = useQuery({
    queryKey: ['pdfHeader', path],
    queryFn: () => hasPdfHeader(files, path),
    staleTime: 'static',
    gcTime: 0,
  });

  if (headerQuery.isPending) return <LoadingView />;
  const failure = headerQuery.data ? viewFailure : 'damaged';
  if (failure)
    return <EmptyView {...FAILURE_VIEWS[failure]}>{renderFailureActions?.(failure)}</EmptyView>;
  return (
    <View style={styles.document}>
      <PdfView
        uri={files.resolveUri(path)}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={setViewFailure}
        onLinkPress={openLink}
      />
      {position && (
        <View style={styles.pageIndicator}>
          <AppText
            variant="label"
            color="onPrimary"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            Page {position.pageNumber} of {position.pageCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Fills its parent with a zoomable PDF and its page count, or with the reason it cannot open. */
export function PdfDocument(props: PdfDocumentProps) {
  return <PdfContent key={props.path} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  document: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
  },
  pageIndicator: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.featureSurface,
    pointerEvents: 'none',
  },
}));
