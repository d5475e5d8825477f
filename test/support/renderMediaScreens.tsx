import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { MediaViewerScreen } from '../../src/features/capture/screens/MediaViewerScreen';
import { PhotoCaptureScreen } from '../../src/features/capture/screens/PhotoCaptureScreen';
import { VideoCaptureScreen } from '../../src/features/capture/screens/VideoCaptureScreen';
import { VoiceCaptureScreen } from '../../src/features/capture/screens/VoiceCaptureScreen';
import { StepMedia } from '../../src/shared/media/StepMedia';
import { StepMediaEditor } from '../../src/shared/media/StepMediaEditor';
import { useRouteParams } from '../../src/shared/routes';
import { buildContent, type ContentFields } from '../fixtures/builders';
import { buildMediaTarget } from './createMediaTarget';
import { BlankScreen, renderScreens } from './renderScreens';

export type MediaScreens = Awaited<ReturnType<typeof renderMediaScreens>>;

beforeEach(() => jest.useFakeTimers());

/** Advances the fake timers, and lets the promises that they settle run. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name: string) {
  const button = screen.getByRole('button', { name });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await advanceTime(0);
}

function MediaEditorScreen() {
  return <StepMediaEditor location={useRouteParams<'StepEditor'>()} />;
}

/** Starts on a blank screen, so that a test can set up its fakes before it opens the media. */
export async function renderMediaScreens(fields?: ContentFields) {
  const content = buildContent(fields);
  const { store, services, navigate, goBack } = await renderScreens(
    {
      Tabs: BlankScreen,
      Viewer: () => <StepMedia content={content} stepId={content.steps[0].id} />,
      StepEditor: MediaEditorScreen,
      PhotoCapture: PhotoCaptureScreen,
      VideoCapture: VideoCaptureScreen,
      VoiceCapture: VoiceCaptureScreen,
      MediaViewer: MediaViewerScreen,
    },
    { contents: [content] },
  );
  const target = buildMediaTarget(store, services, content);
  return {
    ...target,
    openEditor: () => navigate('StepEditor', target.location),
    openStep: () => navigate('Viewer'),
    goBack,
  };
}
