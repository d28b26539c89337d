import Apple from "lucide-react-native/icons/apple";
import Bean from "lucide-react-native/icons/bean";
import Sprout from "lucide-react-native/icons/sprout";
import TreeDeciduous from "lucide-react-native/icons/tree-deciduous";

export const STAGE_ICONS = { seed: Bean, sapling: Sprout, tree: TreeDeciduous, harvested: Apple };
