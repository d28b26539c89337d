import Apple from "lucide-react-native/icons/apple";

import { MAX_LENGTH } from "../../constants/limits";
import { useHarvestForm } from "../../hooks/projects/projectForms";
import { FormSheet, FormTextField, Text } from "../ui";
import { ProjectStats } from "./ProjectStats";

export function HarvestFormSheet({ project }) {
  const form = useHarvestForm(project);
  return (
    <FormSheet
      form={form}
      submitIcon={Apple}
      submitLabel="Harvest and seal"
      submitVariant="harvest"
      title={`Harvest ${project.title}`}
    >
      <Text color="textSecondary">Here's what went into it.</Text>
      <ProjectStats project={project} />
      <FormTextField
        form={form}
        label="What did I gain?"
        lengthLimit={MAX_LENGTH.harvestReflection}
        multiline
        name="harvestReflection"
        placeholder="A skill, a lesson, a feeling…"
        variant="quote"
      />
    </FormSheet>
  );
}
