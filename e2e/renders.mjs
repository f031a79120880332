// Which screens React renders, through the hook that its developer tools use.

/** Call before the page loads. `window.renderedScreens` then collects route names. */
export const watchRenders = page =>
  page.addInitScript(() => {
    const PERFORMED_WORK = 1;
    const renderedScreens = (window.renderedScreens = new Set());
    const visit = (first, screen) => {
      for (let fiber = first; fiber; fiber = fiber.sibling) {
        const name = fiber.memoizedProps?.route?.name ?? screen;
        // eslint-disable-next-line no-bitwise
        if (fiber.flags & PERFORMED_WORK) renderedScreens.add(name);
        if (fiber.child !== fiber.alternate?.child) visit(fiber.child, name);
      }
    };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_id, root) =>
        visit(root.current, 'outside any screen'),
    };
  });
