import { useEffect } from 'react';

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

// Next.js follows a link without unloading the document.
function confirmNavigation(event: MouseEvent): void {
  const link = event.target instanceof Element && event.target.closest('a[href^="/"]');
  if (link && !window.confirm("Leave this page? What you haven't saved will be lost.")) {
    event.preventDefault();
  }
}

/** Asks before the page is closed, reloaded or left by a link. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('beforeunload', confirmUnload, options);
    window.addEventListener('click', confirmNavigation, options);
    return () => controller.abort();
  }, [isEnabled]);
}
