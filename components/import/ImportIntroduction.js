import { BYTES_PER_MEGABYTE, MAX_IMPORT_FILE_BYTES } from "../../constants/import";
import { ListGroup, ListRow, StateMessage, Text } from "../ui";
import { IMPORT_FORMATS } from "./importFormats";
import { ImportIllustration } from "./ImportIllustration";

export function ImportIntroduction() {
  return (
    <>
      <StateMessage
        illustration={<ImportIllustration />}
        message="Your notes keep their links, and your habits their streaks. You see a preview first."
        title="Bring it all with you"
      />
      <ListGroup title="What you can import">
        {Object.values(IMPORT_FORMATS).map(({ icon, label, description }) => (
          <ListRow description={description} icon={icon} key={label} label={label} />
        ))}
      </ListGroup>
      <Text align="center" color="textMuted" variant="caption">
        Works offline, with files up to {MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE} MB.
      </Text>
    </>
  );
}
