/** Opening the app with `?share=<text>` stands in for a share from another app. */
export function createIncomingShares() {
  let shares = new URLSearchParams(location.search)
    .getAll("share")
    .map((value) => ({ type: "text", value }));

  return {
    listShares: () => shares,
    clearShares() {
      shares = [];
    },
    subscribe: () => () => {},
  };
}
