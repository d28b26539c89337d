import { delay } from "es-toolkit/promise/delay";
import { useEffect, useRef, useState } from "react";

import { MAX_IMPORT_FILE_BYTES } from "../../constants/import";
import { useAccount } from "../../context/account";
import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { assertByteCount } from "../../domain/import/fileContent";
import { previewImport } from "../../storage/importPreview";
import { applyImport } from "../../storage/importWrites";

const READ_ERROR_MESSAGE = "The file couldn't be read. Save it to this phone and try again.";
const WRITE_ERROR_MESSAGE = "Couldn't save. Check this phone's free space.";

/**
 * `view.step` is "start", "preview", "done" or "failed". `progress` is `{title, ratio}` while a file
 * is being read or imported, and null otherwise.
 */
export function useImportController() {
  const { haptics, importFiles } = useServices();
  const { database, mediaStore } = useAccount();
  const { today } = useClock();
  const [view, setView] = useState({ step: "start" });
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runOperation({ title, errorMessage }, operation) {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    /** The timer lets the screen draw and take a press. It rejects after Cancel. */
    function reportProgress(ratio) {
      setProgress({ title, ratio });
      return delay(0, { signal });
    }

    await operation(reportProgress).catch((error) => {
      if (signal.aborted) showToast({ message: "Cancelled. Nothing was changed." });
      else setView({ step: "failed", message: error.userMessage ?? errorMessage });
    });
    abortControllerRef.current = null;
    setProgress(null);
  }

  async function previewFile({ name, byteCount, readBytes }, reportProgress) {
    assertByteCount("This file", byteCount, MAX_IMPORT_FILE_BYTES);
    await reportProgress(0);
    const file = { name, bytes: await readBytes() };
    const preview = await previewImport(file, { database, today, reportProgress });
    setView({ step: "preview", fileName: name, ...preview });
  }

  function chooseFile() {
    const texts = { title: "Reading your file…", errorMessage: READ_ERROR_MESSAGE };
    return runOperation(texts, async (reportProgress) => {
      const file = await importFiles.pickFile();
      if (file) await previewFile(file, reportProgress).finally(file.deleteCopy);
    });
  }

  function confirmImport() {
    const texts = { title: "Importing…", errorMessage: WRITE_ERROR_MESSAGE };
    return runOperation(texts, async (reportProgress) => {
      await reportProgress(0);
      await applyImport(view.plan, { database, mediaStore, reportProgress });
      haptics.playSuccess();
      setView({ step: "done", summary: view.summary });
    });
  }

  const cancelOperation = () => abortControllerRef.current?.abort();
  return { view, progress, chooseFile, confirmImport, cancelOperation };
}
