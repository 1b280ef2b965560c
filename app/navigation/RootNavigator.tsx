import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { IncomingFileHandler } from '@/components/incoming-files/IncomingFileHandler';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { ToastProvider } from '@/components/overlays/ToastProvider';
import { useTheme } from '@/design/theme';
import { CaseHomeScreen } from '@/screens/case-home/CaseHomeScreen';
import { CaseListScreen } from '@/screens/case-list/CaseListScreen';
import { CiteCheckScreen } from '@/screens/cite-check/CiteCheckScreen';
import { ClipsScreen } from '@/screens/clips/ClipsScreen';
import { ExcerptsScreen } from '@/screens/excerpts/ExcerptsScreen';
import { ExhibitViewerScreen } from '@/screens/exhibit-viewer/ExhibitViewerScreen';
import { ExhibitsScreen } from '@/screens/exhibits/ExhibitsScreen';
import { ExportCaseScreen } from '@/screens/export-case/ExportCaseScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { ImportDesignationListScreen } from '@/screens/import-designation-list/ImportDesignationListScreen';
import { ImportPackageScreen } from '@/screens/import-package/ImportPackageScreen';
import { IssueCodesScreen } from '@/screens/issue-codes/IssueCodesScreen';
import { IssueTestimonyScreen } from '@/screens/issue-testimony/IssueTestimonyScreen';
import { OutlineExportScreen } from '@/screens/outline-export/OutlineExportScreen';
import { OutlineStepsScreen } from '@/screens/outline-steps/OutlineStepsScreen';
import { OutlineCitationScreen, OutlineScreen } from '@/screens/outline/OutlineScreen';
import { OutlinesScreen } from '@/screens/outlines/OutlinesScreen';
import { ReaderScreen } from '@/screens/reader/ReaderScreen';
import { ReportPreviewScreen } from '@/screens/report-preview/ReportPreviewScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShowTestimonyScreen } from '@/screens/show-testimony/ShowTestimonyScreen';
import { TrialExportScreen } from '@/screens/trial-export/TrialExportScreen';
import { TrialReviewScreen } from '@/screens/trial-review/TrialReviewScreen';
import { TrialSetScreen } from '@/screens/trial-set/TrialSetScreen';
import { TrialSetsScreen } from '@/screens/trial-sets/TrialSetsScreen';
import { WordIndexScreen } from '@/screens/word-index/WordIndexScreen';
import type { RouteParams } from './routes';

const Stack = createStackNavigator<RouteParams>();

const SLIDE_TRANSITION = { animation: 'timing', config: { duration: 220 } } as const;

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
  transitionSpec: { open: SLIDE_TRANSITION, close: SLIDE_TRANSITION },
  // A detached screen can measure as zero, and FlashList then renders every row and loses its offset.
  detachPreviousScreen: false,
};

// iOS's back swipe starts on the line numbers, where a drag selects lines.
const READER_OPTIONS: StackNavigationOptions = { gestureEnabled: false };

// A witness holds the device, and a back swipe would reveal the private screen below.
const SHOW_OPTIONS: StackNavigationOptions = { gestureEnabled: false, animation: 'none' };

export function RootNavigator(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <ToastProvider>
        <OverlayProvider>
          <Stack.Navigator
            screenOptions={
              isMotionReduced ? { ...SCREEN_OPTIONS, animation: 'none' } : SCREEN_OPTIONS
            }
          >
            <Stack.Screen name="CaseList" component={CaseListScreen} />
            <Stack.Screen name="CaseHome" component={CaseHomeScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Reader" component={ReaderScreen} options={READER_OPTIONS} />
            <Stack.Screen name="Clips" component={ClipsScreen} />
            <Stack.Screen name="Exhibits" component={ExhibitsScreen} />
            <Stack.Screen name="ExhibitViewer" component={ExhibitViewerScreen} />
            <Stack.Screen name="IssueCodes" component={IssueCodesScreen} />
            <Stack.Screen name="IssueTestimony" component={IssueTestimonyScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="CiteCheck" component={CiteCheckScreen} />
            <Stack.Screen name="WordIndex" component={WordIndexScreen} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
            <Stack.Screen name="Excerpts" component={ExcerptsScreen} />
            <Stack.Screen name="Outlines" component={OutlinesScreen} />
            <Stack.Screen name="Outline" component={OutlineScreen} />
            <Stack.Screen name="OutlineCitation" component={OutlineCitationScreen} />
            <Stack.Screen name="OutlineSteps" component={OutlineStepsScreen} />
            <Stack.Screen name="OutlineExport" component={OutlineExportScreen} />
            <Stack.Screen
              name="ShowTestimony"
              component={ShowTestimonyScreen}
              options={SHOW_OPTIONS}
            />
            <Stack.Screen name="ExportCase" component={ExportCaseScreen} />
            <Stack.Screen name="ImportPackage" component={ImportPackageScreen} />
            <Stack.Screen name="TrialSets" component={TrialSetsScreen} />
            <Stack.Screen name="TrialSet" component={TrialSetScreen} />
            <Stack.Screen name="TrialReview" component={TrialReviewScreen} />
            <Stack.Screen name="ImportDesignationList" component={ImportDesignationListScreen} />
            <Stack.Screen name="TrialExport" component={TrialExportScreen} />
          </Stack.Navigator>
          <IncomingFileHandler />
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
