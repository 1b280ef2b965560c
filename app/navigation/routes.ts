import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Scope } from '@/data/core/entities';
import type { Report } from '@/data/core/report';
import type { LineRange } from '@/data/ranges/lineRange';
import type { OutlineOrder } from '@/features/outlines/loadOutline';
import type { Passage } from '@/features/outlines/outlineActions';
import type { DocumentRequest } from '@/features/outputs/outputs';
import type { CiteCheckReportRequest } from '@/features/cite-check/buildCiteCheckReport';
import type { ExcerptCitation } from '@/features/excerpts/excerptSources';
import type { SearchReportRequest } from '@/features/reports/buildSearchReport';
import type { SlideRequest } from '@/features/reports/buildSlide';
import type { ReportFile } from '@/features/reports/reportDocument';
import type { SearchRequest } from '@/features/search/parseQuery';
import type { Citation } from '@/features/video/clips';
import type { PickedFile } from '@/platform/fileSystem';

export type RouteParams = {
  CaseList: undefined;
  CaseHome: { caseId: string };
  Settings: undefined;
  Import: {
    caseId: string;
    kind: 'transcript' | 'exhibit';
    transcriptId?: string;
    files?: PickedFile[];
  };
  /** A code or set, in the case or in one transcript, or else a list of citations. */
  Clips: { caseId: string } & (
    | { issueCodeId: string; transcriptId?: string; designationId?: string }
    | { title: string; citations: Citation[] }
  );
  Reader: {
    transcriptId: string;
    range?: LineRange;
    opensVideo?: boolean;
  } & Partial<SearchRequest>;
  Exhibits: { caseId: string };
  ExhibitViewer: { exhibitId: string };
  IssueCodes: { caseId: string };
  IssueTestimony: { issueCodeId: string };
  Search: {
    caseId: string;
    scope?: Scope;
    query?: string;
    isWholeWord?: boolean;
  };
  CiteCheck: { caseId: string };
  WordIndex: { transcriptId: string };
  Reports: {
    caseId: string;
    scope?: Scope;
    transcriptId?: string;
    type?: 'summary' | 'detailed' | 'annotated';
    issueCodeIds?: string[];
  };
  ReportPreview:
    | {
        kind: 'request';
        request:
          | SlideRequest
          | Omit<SearchReportRequest, 'format'>
          | Omit<CiteCheckReportRequest, 'format'>;
      }
    | { kind: 'saved'; report: Report }
    /** A file from `generateReport`, or null if there was nothing to report. */
    | { kind: 'generated'; file: ReportFile | null; request: DocumentRequest };
  /** `title` names the source of the citations on the screen. It never reaches the file. */
  Excerpts: { caseId: string; title: string; citations: ExcerptCitation[] };
  Outlines: { caseId: string };
  /** Opens at `itemId`, with `citationId` selected. */
  Outline: { outlineId: string; itemId?: string; citationId?: string };
  OutlineCitation: { outlineId: string; citationId: string };
  OutlineSteps: { outlineId: string; order: OutlineOrder };
  OutlineExport: { outlineId: string; order: OutlineOrder };
  ShowTestimony: { passages: Passage[] };
  ExportCase: { caseId: string; transcriptId?: string };
  ImportPackage: { file: PickedFile };
  TrialSets: { caseId: string };
  TrialSet: { issueCodeId: string };
  /** `designationIds` limits the review to those designations. */
  TrialReview: { issueCodeId: string; designationId?: string; designationIds?: string[] };
  ImportDesignationList: { issueCodeId: string };
  TrialExport: { caseId: string; issueCodeId?: string };
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

/** In an overlay, which belongs to no screen, only `navigate`, `goBack` and `dispatch` exist. */
export function useAppNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
