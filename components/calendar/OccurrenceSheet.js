import { differenceInMinutes } from "date-fns/differenceInMinutes";
import Clock from "lucide-react-native/icons/clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import Timer from "lucide-react-native/icons/timer";
import { StyleSheet } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { ITEM_TYPES } from "../../constants/itemTypes";
import { useClock } from "../../context/clock";
import { useCloseSheet } from "../../context/sheets";
import { getLinkedItem } from "../../domain/calendar/blockForm";
import { formatTimeRange } from "../../domain/calendar/blockText";
import { formatLocalDate, formatMinutes, formatShortDate } from "../../domain/dateFormat";
import { toLocalDate } from "../../domain/dates";
import { joinCaption } from "../../domain/text";
import { useOccurrenceActions } from "../../hooks/calendar/useOccurrenceActions";
import { ConflictNotice } from "../conflicts";
import { LinkedReminders } from "../reminders";
import {
  Button,
  ButtonRow,
  Checkbox,
  FullTitle,
  getHeaderTitle,
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
} from "../ui";

export function OccurrenceSheet({ occurrence }) {
  const { block, start, end, project, isDone } = occurrence;
  const clock = useClock();
  const closeSheet = useCloseSheet();
  const actions = useOccurrenceActions(occurrence);
  const linkedItem = getLinkedItem(occurrence);
  const tone = occurrence.task ? "growth" : "habit";
  const date = toLocalDate(start, clock.timeZone);
  const weekday = formatLocalDate(date, "EEEE");

  return (
    <Sheet
      footer={
        <ButtonRow>
          <Button icon={Pencil} label="Edit" onPress={actions.openEditForm} variant="secondary" />
          <Button icon={Timer} label="Start focus" onPress={actions.startFocus} />
        </ButtonRow>
      }
      title={getHeaderTitle(block.title, "Time block")}
      titleAccessory={
        <IconButton
          icon={Ellipsis}
          label="Block menu"
          onPress={actions.openBlockMenu}
          variant="plain"
        />
      }
    >
      <FullTitle title={block.title} />
      <ConflictNotice onRestored={closeSheet} recordId={block.id} />
      <ListGroup>
        <ListRow
          description={`${weekday}, ${formatShortDate(date, clock.today)}`}
          icon={Clock}
          label={formatTimeRange(occurrence, clock)}
          value={formatMinutes(differenceInMinutes(end, start))}
        />
        {block.repeatWeekly && (
          <ListRow
            icon={Repeat}
            label={`Every ${weekday}`}
            value={block.repeatUntil && `until ${formatShortDate(block.repeatUntil, clock.today)}`}
          />
        )}
        {linkedItem && (
          <ListRow
            description={joinCaption([ITEM_TYPES[linkedItem.type].label, project?.title])}
            icon={ITEM_ICONS[linkedItem.type]}
            iconColor={tone}
            label={linkedItem.title}
            onPress={actions.canOpenLinkedItem ? actions.openLinkedItem : undefined}
            trailing={
              <Checkbox
                isChecked={isDone}
                label={linkedItem.title}
                onChange={actions.canSetDone ? actions.setDone : undefined}
                size={28}
                style={styles.checkbox}
                tone={tone}
              />
            }
          />
        )}
      </ListGroup>
      <LinkedReminders itemId={block.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ checkbox: { alignItems: "flex-end" } });
