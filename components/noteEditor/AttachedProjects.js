import { ITEM_ICONS } from "../../constants/itemIcons";
import { openItem } from "../../hooks/common/itemActions";
import { useAttachedProjects } from "../../hooks/notes/noteQueries";
import { ListGroup, ListRow } from "../ui";

/** The projects that have the note as a resource. Renders nothing without one. */
export function AttachedProjects({ noteId }) {
  const projects = useAttachedProjects(noteId);
  if (projects.length === 0) return null;
  return (
    <ListGroup title="In the roots of">
      {projects.map(({ id, title }) => (
        <ListRow
          icon={ITEM_ICONS.project}
          key={id}
          label={title}
          onPress={() => openItem({ type: "project", id })}
        />
      ))}
    </ListGroup>
  );
}
