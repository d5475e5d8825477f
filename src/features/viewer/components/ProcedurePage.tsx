import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getProcedureTitle } from '../../../shared/i18n/displayText';
import { SPACING } from '../../../shared/theme';
import { useTargetScroll } from '../viewmodels/useTargetScroll';
import type { ViewerViewModel } from '../viewmodels/useViewerViewModel';
import { NotesSummary } from './NotesSummary';
import { ProcedureHeader } from './ProcedureHeader';
import { ProcedureOverview } from './ProcedureOverview';
import { RecentRunsSection } from './RecentRunsSection';
import { StepList } from './StepList';
import { TrainedLearnersSection } from './TrainedLearnersSection';
import { getToolbarMode, type ToolbarMode, useToolbarHeight, ViewerToolbar } from './ViewerToolbar';

/** The toolbar stays; the header scrolls with the steps, so a long title never crowds them out. */
export function ProcedurePage({ viewModel }: { viewModel: ViewerViewModel }): ReactElement {
  const { t } = useTranslation();
  const { content, category, draftReason, target, trainedLearners, recentRuns } = viewModel;
  const { procedure, steps } = content;
  const scroll = useTargetScroll(target, useToolbarHeight());
  const [toolbarMode, setToolbarMode] = useState<ToolbarMode>('transparent');

  return (
    <>
      <ViewerToolbar
        title={getProcedureTitle(t, procedure)}
        mode={toolbarMode}
        draftReason={draftReason}
        onBack={viewModel.goBack}
        onShare={viewModel.openShare}
        onEdit={viewModel.openEditor}
      />
      <ScrollView
        ref={scroll.scrollRef}
        scrollEventThrottle={16}
        onLayout={scroll.updateViewport}
        onContentSizeChange={scroll.alignTarget}
        onScrollBeginDrag={scroll.releaseTarget}
        onScroll={(event) => setToolbarMode(getToolbarMode(event.nativeEvent.contentOffset.y))}
      >
        <View ref={scroll.contentRef} collapsable={false}>
          <ProcedureHeader procedure={procedure} category={category}>
            <NotesSummary
              steps={steps}
              onToggle={scroll.releaseTarget}
              onSelect={viewModel.jumpToNote}
            />
          </ProcedureHeader>
          <View style={styles.body}>
            <ProcedureOverview procedure={procedure} />
            <StepList
              content={content}
              target={target}
              targetRef={scroll.stepRef}
              targetWarningRef={scroll.warningRef}
              onAddSteps={viewModel.openEditor}
            />
            {draftReason === null && (
              <>
                <TrainedLearnersSection
                  procedure={procedure}
                  trainedLearners={trainedLearners}
                  learnerCount={viewModel.learnerCount}
                  onSelect={viewModel.openLearner}
                />
                <RecentRunsSection recentRuns={recentRuns} />
              </>
            )}
          </View>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACING.lg, padding: SPACING.lg } });
