/**
 * An init script that installs React's DevTools hook. For each component that renders, it appends that
 * component's aria-label, or null, to window.renderedLabels.
 */
export function installRenderRecorder() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderedLabels = [];

  function visitFiber(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG)
      window.renderedLabels.push(fiber.memoizedProps?.['aria-label'] ?? null);
    // A subtree that React skipped is shared with the previous tree, and its flags are stale.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child !== null; child = child.sibling) visitFiber(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
  };
}
