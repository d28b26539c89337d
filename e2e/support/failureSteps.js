/** Answers each statement that matches `pattern` with `error`, or never if there is no `error`. */
export function interceptStatements(page, pattern, error) {
  const [sqliteWorker] = page.workers();
  return sqliteWorker.evaluate(
    (rule) => {
      const handleMessage = self.onmessage;
      self.onmessage = (event) => {
        const { requestId, sql } = event.data;
        if (!rule.pattern.test(sql)) handleMessage(event);
        else if (rule.error) self.postMessage({ requestId, error: rule.error });
      };
    },
    { pattern, error },
  );
}

/** Answers the API requests that match `urlPattern` with the HTTP `status`. */
export function failRequests(page, urlPattern, status, options) {
  const headers = { "Access-Control-Allow-Origin": "*" };
  return page.route(urlPattern, (route) => route.fulfill({ status, headers }), options);
}
