import { useCallback, useRef } from "react";

import { CaptureList, InboxFilter, QuickBar } from "../../../components/captures";
import { TabScreen } from "../../../components/shell";
import { QueryBoundary } from "../../../components/ui";
import { useInboxController } from "../../../hooks/captures/useInboxController";

export default function InboxScreen() {
  const controller = useInboxController();
  const { selectStatus } = controller;
  const listRef = useRef(null);

  const showNewestCapture = useCallback(() => {
    selectStatus("open");
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [selectStatus]);

  return (
    <TabScreen
      footer={<QuickBar onCaptured={showNewestCapture} />}
      subtitle={controller.subtitle}
      title="Inbox"
    >
      <QueryBoundary query={controller.pageQuery}>
        {(page) => (
          <>
            <InboxFilter
              onConvertAll={controller.convertAllCaptures}
              onSelectStatus={selectStatus}
              page={page}
            />
            <CaptureList
              actions={controller.actions}
              key={page.status}
              onEndReached={controller.loadNextPage}
              page={page}
              ref={listRef}
            />
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
