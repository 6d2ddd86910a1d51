import { useNavigation } from '@react-navigation/native';
import { BYTES_PER_MEGABYTE } from '@yardbook/core/limits';
import { ReportTooLargeError } from '@yardbook/core/reports/errors';
import { MAX_REPORT_HTML_BYTES } from '@yardbook/core/reports/renderReport';
import { REPORT_TITLES, type ReportRequest } from '@yardbook/core/reports/request';
import { joinParts } from '@yardbook/core/text/joinParts';
import { PdfDocument } from '../../components/PdfDocument';
import { Screen } from '../../components/Screen';
import { usePreferences } from '../../data/preferences';
import { describeError } from '../../errors/describeError';
import type { RouteProps } from '../../navigation/screenMap';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { ErrorView } from '../../ui/ErrorView';
import { ProgressIndicator } from '../../ui/ProgressIndicator';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { Column } from '../../ui/Stack';
import { useHasElapsed } from '../../ui/useHasElapsed';
import { REPORT_CATALOG } from './catalog';
import { PrintAndShareButtons, SaveToDirectoryButton } from './ReportActions';
import { useReportPdf } from './useReportPdf';

function ProgressView({ request, fraction }: { request: ReportRequest; fraction: number }) {
  const navigation = useNavigation();
  const isVisible = useHasElapsed();
  if (!isVisible) return null;
  return (
    <EmptyView
      picture={REPORT_CATALOG[request.type].icon}
      title="Making the PDF"
      message="Keep Yardbook open."
    >
      <Column gap="lg">
        <ProgressIndicator label="Making the PDF" fraction={fraction} />
        <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
      </Column>
    </EmptyView>
  );
}

function NoRowsView({ request: { type, filters = {} } }: { request: ReportRequest }) {
  const navigation = useNavigation();
  const { icon, emptyMessage } = REPORT_CATALOG[type];
  const hasFilters = Object.values(filters).some((value) => value !== undefined);
  return (
    <EmptyView
      picture={icon}
      title="Nothing to print"
      message={hasFilters ? 'Nothing matches these filters.' : emptyMessage}
    >
      <Button
        label={hasFilters ? 'Change filters' : 'Go back'}
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    </EmptyView>
  );
}

function TooLongView({ pageCount }: { pageCount: number }) {
  const navigation = useNavigation();
  const { formatCount } = usePreferences().formatter;
  return (
    <EmptyView
      picture="file-alert-outline"
      title="Too long for one PDF"
      message={`Its ${formatCount(pageCount, 'page')} would pass the limit of ${MAX_REPORT_HTML_BYTES / BYTES_PER_MEGABYTE} MB. Use a filter to print it in parts, or leave out the photos.`}
    >
      <Button label="Change filters" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyView>
  );
}

function ReportPreview({ request }: { request: ReportRequest }) {
  const { preferences, formatter } = usePreferences();
  const { query, fraction } = useReportPdf(request);
  const title = REPORT_TITLES[request.type];
  const pdf = query.data;
  const createAgain = () => void query.refetch();

  if (query.error instanceof ReportTooLargeError)
    return (
      <Screen title={title}>
        <TooLongView pageCount={query.error.pageCount} />
      </Screen>
    );
  if (query.isFetching || pdf === undefined || query.error)
    return (
      <Screen title={title}>
        {query.error && !query.isFetching ? (
          <ErrorView
            title="The report wasn’t made"
            message={describeError(query.error)}
            onRetry={createAgain}
          />
        ) : (
          <ProgressView request={request} fraction={fraction} />
        )}
      </Screen>
    );
  if (pdf === null)
    return (
      <Screen title={title}>
        <NoRowsView request={request} />
      </Screen>
    );
  return (
    <Screen
      title={title}
      subtitle={joinParts([formatter.formatCount(pdf.pageCount, 'page'), preferences.paperSize])}
      actions={<SaveToDirectoryButton path={pdf.path} />}
    >
      <PdfDocument
        path={pdf.path}
        renderFailureActions={() => (
          <Button label="Try again" variant="secondary" onPress={createAgain} />
        )}
      />
      <ScreenFooter>
        {pdf.omittedPhotoCount > 0 && (
          <Banner
            tone="caution"
            message={`${formatter.formatCount(pdf.omittedPhotoCount, 'photo')} left out: missing, or past the limit for one report.`}
          />
        )}
        <PrintAndShareButtons path={pdf.path} />
      </ScreenFooter>
    </Screen>
  );
}

export function ReportPreviewScreen({ route }: RouteProps<ReportRequest>) {
  return <ReportPreview request={route.params} />;
}

export function JobSheetScreen({ route }: RouteProps<{ jobId: string }>) {
  return <ReportPreview request={{ type: 'jobSheet', filters: { jobId: route.params.jobId } }} />;
}
