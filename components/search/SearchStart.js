import Search from "lucide-react-native/icons/search";
import { View } from "react-native";

import { ListGroup, ListRow, ScreenScrollView, SectionHeader, StateMessage } from "../ui";
import { SearchIllustration } from "./SearchIllustration";

export function SearchStart({ recentSearches, onSelect, onClear }) {
  return (
    <ScreenScrollView>
      {recentSearches.length === 0 ? (
        <StateMessage
          illustration={<SearchIllustration />}
          message="Notes, projects, leaves, captures, habits, reminders and time blocks."
          title="Find anything"
        />
      ) : (
        <View>
          <SectionHeader action={{ label: "Clear", onPress: onClear }} title="Recent searches" />
          <ListGroup>
            {recentSearches.map((text) => (
              <ListRow
                hasChevron={false}
                icon={Search}
                key={text}
                label={text}
                onPress={() => onSelect(text)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </ScreenScrollView>
  );
}
