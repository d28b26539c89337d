import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { layout } from "../../design";
import { describeTree } from "../../domain/projectText";
import { W5H1_QUESTIONS } from "../../domain/recordSchemas";
import { GROUND, SCENE } from "../../domain/tree/scene";
import { buildTreeGeometry } from "../../domain/tree/treeGeometry";
import { findTreePartAt } from "../../domain/tree/treeHitTest";
import { layOutBranchLabels } from "../../domain/tree/treeLabels";
import { GrowingTree } from "./GrowingTree";
import { TreeLabel } from "./TreeLabel";

const ROOTS_LABEL_POSITION = { side: 1, width: 100, y: GROUND.y + 42 };

/** The project's tree with its labels. `onPressPart` gets a result of `findTreePartAt`. */
export function InteractiveTree({ project, width, animatedTaskId, onPressPart }) {
  // Redrawing the tree is slow, so a change is painted in the lists first.
  const drawnProject = useDeferredValue(project);
  const drawnTaskId = useDeferredValue(animatedTaskId);
  const geometry = useMemo(() => buildTreeGeometry(drawnProject), [drawnProject]);
  const scale = width / SCENE.width;
  const isEditable = !geometry.isHarvested;
  const nextQuestion =
    W5H1_QUESTIONS.find((question) => !project.answeredQuestions.includes(question)) ??
    W5H1_QUESTIONS[0];

  const tapGesture = Gesture.Tap()
    .enabled(isEditable)
    .maxDistance(layout.touchSlop)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const part = findTreePartAt(geometry, { x: x / scale, y: y / scale });
      if (part) onPressPart(part);
    });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={tapGesture}>
        <View accessible aria-label={describeTree(project)} collapsable={false} role="img">
          <GrowingTree
            geometry={geometry}
            animatedTaskId={isEditable ? drawnTaskId : null}
            width={width}
          />
        </View>
      </GestureDetector>
      {isEditable && (
        <>
          {layOutBranchLabels(geometry).map(({ branch, ...position }) => (
            <TreeLabel
              count={
                branch.tasks.length > 0 ? `${branch.doneTaskCount}/${branch.tasks.length}` : null
              }
              key={branch.id}
              name={branch.name}
              onPress={() => onPressPart({ branch })}
              position={position}
              scale={scale}
            />
          ))}
          <TreeLabel
            count={`${project.answeredQuestions.length}/${W5H1_QUESTIONS.length}`}
            name="Roots"
            onPress={() => onPressPart({ question: nextQuestion })}
            position={ROOTS_LABEL_POSITION}
            scale={scale}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: "center" } });
