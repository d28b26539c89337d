import { AnswersSheet } from "./AnswersSheet";
import { BranchFormSheet } from "./BranchFormSheet";
import { HarvestFormSheet } from "./HarvestFormSheet";
import { LinkResourceFormSheet } from "./LinkResourceFormSheet";
import { ProjectFormSheet } from "./ProjectFormSheet";
import { StrategySheet } from "./StrategySheet";

export const PROJECT_SHEETS = {
  branchForm: BranchFormSheet,
  harvestForm: HarvestFormSheet,
  linkResourceForm: LinkResourceFormSheet,
  projectAnswers: AnswersSheet,
  projectForm: ProjectFormSheet,
  projectStrategy: StrategySheet,
};
