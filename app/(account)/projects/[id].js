import Ellipsis from "lucide-react-native/icons/ellipsis";

import { CanvasFooter, ProjectCanvas } from "../../../components/canvas";
import { IconButton, NavigationHeader, QueryBoundary, Screen } from "../../../components/ui";
import { useProjectCanvasController } from "../../../hooks/projects/useProjectCanvasController";

export default function ProjectCanvasScreen() {
  const { projectQuery, project, section, actions, selectSection, editTreePart, addTask } =
    useProjectCanvasController();
  const menuButton = project && (
    <IconButton icon={Ellipsis} label="Project menu" onPress={actions.project.openMenu} />
  );

  return (
    <Screen
      footer={
        project && <CanvasFooter actions={actions.project} onAddTask={addTask} project={project} />
      }
      header={<NavigationHeader action={menuButton} title={project?.title} />}
    >
      <QueryBoundary query={projectQuery}>
        {() => (
          <ProjectCanvas
            actions={actions}
            onPressTreePart={editTreePart}
            onSelectSection={selectSection}
            project={project}
            section={section}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
