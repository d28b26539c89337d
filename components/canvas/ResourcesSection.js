import Link from "lucide-react-native/icons/link";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { formatDisplayUrl } from "../../domain/urls";
import { AddRow, ListGroup, ListRow, memoizeRow, MenuButton } from "../ui";

const LinkResourceRow = memoizeRow(function LinkResourceRow({ resource, actions, isReadOnly }) {
  const displayUrl = formatDisplayUrl(resource.url);
  const label = resource.label || displayUrl;
  return (
    <ListRow
      description={resource.label ? displayUrl : null}
      icon={Link}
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
});

const NoteResourceRow = memoizeRow(function NoteResourceRow({ note, actions, isReadOnly }) {
  return (
    <ListRow
      description={note.category}
      icon={ITEM_ICONS.note}
      label={note.title}
      onPress={() => actions.openNote(note)}
      trailing={
        !isReadOnly && (
          <MenuButton itemName={note.title} onPress={() => actions.openNoteMenu(note)} />
        )
      }
    />
  );
});

export function ResourcesSection({ resources, notes, actions, isReadOnly }) {
  const links = resources.filter((resource) => resource.kind === "link" && resource.url);
  if (isReadOnly && links.length + notes.length === 0) return null;

  return (
    <ListGroup title="Resources">
      {links.map((resource) => (
        <LinkResourceRow
          actions={actions}
          isReadOnly={isReadOnly}
          key={resource.id}
          resource={resource}
        />
      ))}
      {notes.map((note) => (
        <NoteResourceRow actions={actions} isReadOnly={isReadOnly} key={note.id} note={note} />
      ))}
      {!isReadOnly && <AddRow label="Add a link" onPress={actions.addLink} />}
      {!isReadOnly && <AddRow label="Add a note" onPress={() => actions.addNote(notes)} />}
    </ListGroup>
  );
}
