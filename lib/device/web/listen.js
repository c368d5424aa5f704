/** Adds `{type: handler}` listeners and returns a function that removes them. */
export function listen(target, handlers, options = {}) {
  const controller = new AbortController();
  Object.entries(handlers).forEach(([type, handler]) =>
    target.addEventListener(type, handler, {
      ...options,
      signal: controller.signal,
    }),
  );
  return () => controller.abort();
}

export const stopAll =
  (...stops) =>
  () =>
    stops.forEach((stop) => stop());

export const isTextField = (element) =>
  Boolean(element.matches?.('input, textarea') || element.isContentEditable);
