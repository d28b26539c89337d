/** Resolves to the chosen `File`, or to null on cancel. */
export function pickBrowserFile(accept = "") {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}
