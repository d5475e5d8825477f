import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BackupScreen } from '../../features/backup/screens/BackupScreen';
import { RestoreScreen } from '../../features/backup/screens/RestoreScreen';
import { MediaViewerScreen } from '../../features/capture/screens/MediaViewerScreen';
import { PhotoCaptureScreen } from '../../features/capture/screens/PhotoCaptureScreen';
import { VideoCaptureScreen } from '../../features/capture/screens/VideoCaptureScreen';
import { VoiceCaptureScreen } from '../../features/capture/screens/VoiceCaptureScreen';
import { ProcedureEditorScreen } from '../../features/editor/screens/ProcedureEditorScreen';
import { QuestionEditorScreen } from '../../features/editor/screens/QuestionEditorScreen';
import { StepEditorScreen } from '../../features/editor/screens/StepEditorScreen';
import { ExecutionScreen } from '../../features/execution/screens/ExecutionScreen';
import { LearnerDetailScreen } from '../../features/learners/screens/LearnerDetailScreen';
import { LearnerListScreen } from '../../features/learners/screens/LearnerListScreen';
import { PrintScreen } from '../../features/print/screens/PrintScreen';
import { QuizScreen } from '../../features/quiz/screens/QuizScreen';
import { AboutScreen } from '../../features/settings/screens/AboutScreen';
import { LicensesScreen } from '../../features/settings/screens/LicensesScreen';
import { ShopTypeListScreen } from '../../features/templates/screens/ShopTypeListScreen';
import { TemplateListScreen } from '../../features/templates/screens/TemplateListScreen';
import { TemplatePreviewScreen } from '../../features/templates/screens/TemplatePreviewScreen';
import { TrainingSessionScreen } from '../../features/training/screens/TrainingSessionScreen';
import { ReceiveScreen } from '../../features/transfer/screens/ReceiveScreen';
import { ShareScreen } from '../../features/transfer/screens/ShareScreen';
import { ViewerScreen } from '../../features/viewer/screens/ViewerScreen';
import type { RootParamList } from '../../shared/routes';
import { useIsDarkTheme, usePalette } from '../../shared/theme';
import { useLanguageSetting } from '../useLanguageSetting';
import type { PendingLink } from '../usePendingLink';
import { TabNavigator } from './TabNavigator';
import { useLinkNavigation } from './useLinkNavigation';

const Stack = createNativeStackNavigator<RootParamList>();

/** iOS 26 goes back on a swipe anywhere by default, which conflicts with seeking and panning. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
/** A horizontal swipe turns the page here, so it must not also close the screen. */
const PAGER_OPTIONS = { gestureEnabled: false };
const OVERLAY_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export function RootNavigator({ pendingLink }: { pendingLink: PendingLink | null }): ReactElement {
  useLanguageSetting();
  const containerRef = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);
  useLinkNavigation(isReady ? containerRef : null, pendingLink);
  const isDark = useIsDarkTheme();
  const { background } = usePalette();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [background, isDark]);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="ProcedureEditor" component={ProcedureEditorScreen} />
        <Stack.Screen name="StepEditor" component={StepEditorScreen} />
        <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
        <Stack.Screen name="ShopTypeList" component={ShopTypeListScreen} />
        <Stack.Screen name="TemplateList" component={TemplateListScreen} />
        <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
        <Stack.Screen
          name="TrainingSession"
          component={TrainingSessionScreen}
          options={PAGER_OPTIONS}
        />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Execution" component={ExecutionScreen} />
        <Stack.Screen name="LearnerList" component={LearnerListScreen} />
        <Stack.Screen name="LearnerDetail" component={LearnerDetailScreen} />
        <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
        <Stack.Screen name="VideoCapture" component={VideoCaptureScreen} />
        <Stack.Screen name="VoiceCapture" component={VoiceCaptureScreen} />
        <Stack.Screen name="MediaViewer" component={MediaViewerScreen} options={OVERLAY_OPTIONS} />
        <Stack.Screen name="Print" component={PrintScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Receive" component={ReceiveScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
