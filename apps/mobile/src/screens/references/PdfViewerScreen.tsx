import { StackActions, useNavigation } from '@react-navigation/native';
import { copyPdfForSharing } from '@yardbook/core/references/commands';
import { getPdfReference } from '@yardbook/core/references/queries';
import { PdfDocument } from '../../components/PdfDocument';
import { Screen } from '../../components/Screen';
import { useCoreMutation } from '../../data/mutations';
import { EditorLoader } from '../../forms/EditorLoader';
import type { RouteProps } from '../../navigation/screenMap';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { useDeleteReference } from './useDeleteReference';

interface PdfViewerProps {
  id: string;
  title: string;
  fileUri: string;
}

function useSharePdf(reference: PdfViewerProps) {
  const { sharing } = useServices();
  const showDialog = useShowDialog();
  return useCoreMutation('PDF not shared', async (context) => {
    if (await sharing.isAvailable()) {
      await sharing.shareFile(await copyPdfForSharing(context, reference), 'application/pdf');
      return;
    }
    showDialog({
      title: 'Sharing isn’t available',
      message: 'This phone can’t share files. The PDF is still saved in Yardbook.',
    });
  });
}

function PdfViewer(reference: PdfViewerProps) {
  const { id, title, fileUri } = reference;
  const navigation = useNavigation();
  const deleteAction = useDeleteReference(reference, () => navigation.goBack());
  const shareMutation = useSharePdf(reference);
  const sharePdf = () => shareMutation.mutate();
  // Replaces the viewer, which would otherwise outlive a reference that the editor deletes.
  const openEditor = () => navigation.dispatch(StackActions.replace('ReferenceEditor', { id }));

  return (
    <Screen
      title={title}
      actions={
        <OverflowMenu
          title={title}
          actions={[
            { label: 'Share PDF', icon: 'share-variant-outline', onPress: sharePdf },
            { label: 'Edit', icon: 'pencil-outline', onPress: openEditor },
            deleteAction,
          ]}
        />
      }
    >
      <PdfDocument
        path={fileUri}
        renderFailureActions={(failure) =>
          failure === 'damaged' ? (
            <Button label="Remove" variant="destructive" onPress={deleteAction.onPress} />
          ) : (
            <Button label="Share PDF" isBusy={shareMutation.isPending} onPress={sharePdf} />
          )
        }
      />
    </Screen>
  );
}

export function PdfViewerScreen({ route }: RouteProps<{ referenceId: string }>) {
  return (
    <EditorLoader
      title="PDF"
      readValues={(database) => getPdfReference(database, route.params.referenceId)}
    >
      {(reference) => <PdfViewer {...reference} />}
    </EditorLoader>
  );
}
