import { AnswersSection } from "./AnswersSection";
import { LinkedSection } from "./LinkedSection";
import { ResourcesSection } from "./ResourcesSection";
import { StrategySection } from "./StrategySection";

export const SECTION_OPTIONS = [
  { value: "answers", label: "Roots" },
  { value: "strategy", label: "Trunk" },
  { value: "branches", label: "Branches" },
  { value: "links", label: "Linked" },
];

/** The content of the selected section. Branches are the rows of `BranchList` instead. */
export function CanvasSection({ section, project, actions, isReadOnly }) {
  if (section === "answers") {
    return (
      <>
        <AnswersSection
          answers={project.w5h1}
          onEdit={isReadOnly ? undefined : actions.project.editAnswer}
        />
        <ResourcesSection
          actions={actions.resource}
          isReadOnly={isReadOnly}
          notes={project.notes}
          resources={project.resources}
        />
      </>
    );
  }
  if (section === "strategy") {
    return (
      <StrategySection
        onEdit={isReadOnly ? undefined : actions.project.editStrategy}
        strategy={project.strategy}
      />
    );
  }
  if (section === "links") return <LinkedSection isReadOnly={isReadOnly} project={project} />;
  return null;
}
