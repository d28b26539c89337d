import Ellipsis from "lucide-react-native/icons/ellipsis";

import { CanvasFooter, ProjectCanvas } from "../../../components/canvas";
import {
  getHeaderTitle,
  IconButton,
  NavigationHeader,
  QueryBoundary,
  Screen,
} from "../../../components/ui";
import { useProjectCanvasController } from "../../../hooks/projects/useProjectCanvasController";

export default function ProjectCanvasScreen() {
  const { projectQuery, project, section, actions, selectSection, editTreePart, addTask } =
    useProjectCanvasController();
  const title = getHeaderTitle(project?.title, "Project");
  const menuButton = project && (
    <IconButton icon={Ellipsis} label="Project menu" onPress={actions.project.openMenu} />
  );

  return (
    <Screen
      footer={
        project && <CanvasFooter actions={actions.project} onAddTask={addTask} project={project} />
      }
      header={<NavigationHeader action={menuButton} title={title} />}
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
