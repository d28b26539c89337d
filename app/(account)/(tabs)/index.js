import { CoachCard } from "../../../components/coach";
import { FocusButton } from "../../../components/focus";
import { ProjectGrid, ProjectListEmptyState, StageFilter } from "../../../components/projects";
import { TabScreen } from "../../../components/shell";
import { TodayCard } from "../../../components/today";
import { QueryBoundary } from "../../../components/ui";
import { useProjectListController } from "../../../hooks/projects/useProjectListController";

export default function ProjectListScreen() {
  const controller = useProjectListController();
  const { stageFilter, openCreateForm } = controller;

  return (
    <TabScreen
      createAction={{ label: "New project", onPress: openCreateForm }}
      headerAction={<FocusButton />}
      subtitle={controller.dateLabel}
      title="Forest"
    >
      <QueryBoundary query={controller.pageQuery}>
        {(page) => (
          <ProjectGrid
            emptyState={
              <ProjectListEmptyState
                hasProjects={page.totalCount > 0}
                onCreate={openCreateForm}
                stageFilter={stageFilter}
              />
            }
            header={
              <>
                <TodayCard />
                <CoachCard />
                {page.totalCount > 0 && (
                  <StageFilter onChange={controller.selectStageFilter} value={stageFilter} />
                )}
              </>
            }
            includesArchived={controller.includesArchived}
            onEndReached={controller.loadNextPage}
            onOpenProject={controller.openProject}
            onToggleArchived={controller.toggleArchived}
            page={page}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
