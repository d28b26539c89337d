import Info from "lucide-react-native/icons/info";

import { groupOmissions } from "../../domain/import/importText";
import { formatCount } from "../../domain/text";
import { Banner, ListGroup, ListRow } from "../ui";
import { ImportCounts } from "./ImportCounts";
import { IMPORT_FORMATS } from "./importFormats";
import { OmissionRow } from "./OmissionRow";

export function ImportPreview({ fileName, summary }) {
  const { format, counts, unchangedCount, omissions } = summary;
  const { icon, label } = IMPORT_FORMATS[format];
  const notices = [
    counts.length === 0 && "Nothing new to import.",
    unchangedCount > 0 &&
      `${formatCount(unchangedCount, "item is", "items are")} already here and won't change.`,
  ].filter(Boolean);

  return (
    <>
      <ListGroup>
        <ListRow description={label} icon={icon} label={fileName} />
      </ListGroup>
      {counts.length > 0 && <ImportCounts counts={counts} title="Ready to import" />}
      {notices.length > 0 && <Banner icon={Info} message={notices.join(" ")} />}
      {omissions.length > 0 && (
        <ListGroup title="Left out">
          {groupOmissions(omissions).map((group) => (
            <OmissionRow key={group.title} {...group} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
