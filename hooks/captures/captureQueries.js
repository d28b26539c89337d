import { keepPreviousData } from "@tanstack/react-query";

import {
  countCaptures,
  findCapture,
  findFirstOpenCapture,
  findSourceCapture,
  listCapturePage,
} from "../../storage/captures";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

const CAPTURE_AND_TARGET_TABLES = ["captures", "notes", "tasks", "projects"];

export function useOpenCaptureCount() {
  const { data: openCount = 0 } = useDatabaseQuery({
    queryKey: ["captures", "openCount"],
    tables: ["captures"],
    read: (reader) => countCaptures(reader, "open"),
  });
  return openCount;
}

export function useCapturePageQuery(options) {
  return useDatabaseQuery({
    queryKey: ["captures", "page", options],
    tables: CAPTURE_AND_TARGET_TABLES,
    read: (reader) => listCapturePage(reader, options),
    placeholderData: keepPreviousData,
  });
}

export function useCaptureQuery(id) {
  return useDatabaseQuery({
    queryKey: ["captures", "detail", id],
    tables: CAPTURE_AND_TARGET_TABLES,
    read: (reader) => findCapture(reader, id),
  });
}

export function useSourceCaptureQuery(targetId) {
  return useDatabaseQuery({
    queryKey: ["captures", "source", targetId],
    tables: ["captures"],
    read: (reader) => findSourceCapture(reader, targetId),
  });
}

export function useFirstOpenCaptureQuery(ids) {
  return useDatabaseQuery({
    queryKey: ["captures", "firstOpen", ids],
    tables: ["captures"],
    read: (reader) => findFirstOpenCapture(reader, ids),
    placeholderData: keepPreviousData,
    // A form takes its initial values once, so it must not start from cached data.
    gcTime: 0,
  });
}
