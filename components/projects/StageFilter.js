import { Chip, ChipRow } from "../ui";

const FILTER_LABELS = {
  all: "All",
  seed: "Seed",
  sapling: "Sapling",
  tree: "Tree",
  harvested: "Harvest",
};

export function StageFilter({ value, onChange }) {
  return (
    <ChipRow>
      {Object.entries(FILTER_LABELS).map(([stageFilter, label]) => (
        <Chip
          isSelected={stageFilter === value}
          key={stageFilter}
          label={label}
          onPress={() => onChange(stageFilter)}
        />
      ))}
    </ChipRow>
  );
}
