import Link from "lucide-react-native/icons/link";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { formatDisplayUrl } from "../../domain/urls";
import { AddRow, ListGroup, ListRow, MenuButton } from "../ui";

export function ResourcesSection({ resources, notes, actions, isReadOnly }) {
  const links = resources.filter((resource) => resource.kind === "link" && resource.url);
  if (isReadOnly && links.length + notes.length === 0) return null;

  return (
    <ListGroup title="Resources">
      {links.map((resource) => {
        const displayUrl = formatDisplayUrl(resource.url);
        const label = resource.label || displayUrl;
        return (
          <ListRow
            description={resource.label ? displayUrl : null}
            icon={Link}
            key={resource.id}
            label={label}
            onPress={() => actions.openLink(resource)}
            role="link"
            trailing={
              !isReadOnly && (
                <MenuButton itemName={label} onPress={() => actions.openLinkMenu(resource)} />
              )
            }
          />
        );
      })}
      {notes.map((note) => (
        <ListRow
          description={note.category}
          icon={ITEM_ICONS.note}
          key={note.id}
          label={note.title}
          onPress={() => actions.openNote(note)}
          trailing={
            !isReadOnly && (
              <MenuButton itemName={note.title} onPress={() => actions.openNoteMenu(note)} />
            )
          }
        />
      ))}
      {!isReadOnly && <AddRow label="Add a link" onPress={actions.addLink} />}
      {!isReadOnly && <AddRow label="Add a note" onPress={() => actions.addNote(notes)} />}
    </ListGroup>
  );
}
