import { formatMinutes } from "../../domain/dateFormat";
import { StatsCard } from "../ui";

export function ProjectStats({ project }) {
  const stats = [
    { value: project.growthScore, label: "points" },
    { value: project.doneTaskCount, label: project.doneTaskCount === 1 ? "leaf" : "leaves" },
    { value: formatMinutes(project.focusMinutes), label: "in focus" },
  ];
  return <StatsCard stats={stats} />;
}
