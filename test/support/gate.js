/** Holds a request in flight: `opened` resolves when the test calls `open`. */
export function createGate() {
  let open;
  const opened = new Promise((resolve) => {
    open = resolve;
  });
  return { opened, open };
}
