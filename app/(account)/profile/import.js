import { router } from "expo-router";

import {
  CottageIllustration,
  IMPORT_FORMATS,
  ImportCounts,
  ImportIntroduction,
  ImportPreview,
  ImportProgress,
  TippedPotIllustration,
} from "../../../components/import";
import {
  Button,
  NavigationHeader,
  Screen,
  ScreenScrollView,
  StateMessage,
} from "../../../components/ui";
import { useImportController } from "../../../hooks/profile/useImportController";

export default function ImportScreen() {
  const { view, progress, chooseFile, confirmImport, cancelOperation } = useImportController();
  const { step, summary } = view;
  const canImport = step === "preview" && summary.counts.length > 0;
  const destination = step === "done" && IMPORT_FORMATS[summary.format].destination;

  const footer = (
    <>
      {canImport && <Button label="Import" onPress={confirmImport} />}
      {destination && (
        <Button label={destination.label} onPress={() => router.dismissTo(destination.url)} />
      )}
      <Button
        label={step === "start" ? "Choose a file" : "Choose another file"}
        onPress={chooseFile}
        variant={canImport || destination ? "secondary" : "primary"}
      />
    </>
  );

  return (
    <Screen footer={footer} header={<NavigationHeader title="Import" />}>
      <ScreenScrollView aria-label="Import details" key={step} role="group" tabIndex={0}>
        {step === "start" && <ImportIntroduction />}
        {step === "preview" && <ImportPreview fileName={view.fileName} summary={summary} />}
        {step === "failed" && (
          <StateMessage
            illustration={<TippedPotIllustration />}
            message={view.message}
            title="Nothing was imported"
          />
        )}
        {step === "done" && (
          <>
            <StateMessage
              illustration={<CottageIllustration />}
              message="It's saved on this phone, and syncs when you're online."
              title="You've moved in"
            />
            <ImportCounts counts={summary.counts} title="Imported" />
          </>
        )}
      </ScreenScrollView>
      {progress && <ImportProgress {...progress} onCancel={cancelOperation} />}
    </Screen>
  );
}
