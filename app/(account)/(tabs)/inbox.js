import { useRef } from "react";

import { CaptureList, InboxFilter, QuickBar } from "../../../components/captures";
import { TabScreen } from "../../../components/shell";
import { QueryBoundary } from "../../../components/ui";
import { useInboxController } from "../../../hooks/captures/useInboxController";

export default function InboxScreen() {
  const controller = useInboxController();
  const listRef = useRef(null);

  function showNewestCapture() {
    controller.selectStatus("open");
    listRef.current?.scrollToOffset({ offset: 0 });
  }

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
              onSelectStatus={controller.selectStatus}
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
