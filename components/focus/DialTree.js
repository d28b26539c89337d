import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../design";
import { describeTree } from "../../domain/projectText";
import { interpolateNumber } from "../../domain/tree/shapes";
import { buildTreeGeometry } from "../../domain/tree/treeGeometry";
import { useReachedStage } from "../../hooks/projects/useReachedStage";
import { GrowingTree, StageCelebration } from "../tree";

// A small tree is magnified, and the crown of a large one stays inside the ring.
const SEED_WIDTH_RATIO = 1.35;
const FULL_SIZE_WIDTH_RATIO = 0.95;

export function DialTree({ project, size }) {
  const geometry = useMemo(() => buildTreeGeometry(project), [project]);
  const reachedStage = useReachedStage(project.stage);
  const width =
    size * interpolateNumber(SEED_WIDTH_RATIO, FULL_SIZE_WIDTH_RATIO, geometry.sizeRatio);

  return (
    <>
      <View accessible aria-label={describeTree(project)} role="img" style={styles.circle}>
        <GrowingTree geometry={geometry} width={width} />
      </View>
      {reachedStage && <StageCelebration stage={reachedStage} />}
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    borderRadius: radius.pill,
    inset: spacing.md,
    justifyContent: "flex-end",
    overflow: "hidden",
    position: "absolute",
  },
});
