import { createStore } from 'zustand';

// iOS refuses to present a modal while a sibling is still presented, so a sheet that opens as
// another one closes has to wait for it.
const closingSheetStore = createStore(() => ({ closingCount: 0 }));

function changeClosingCount(difference: number) {
  closingSheetStore.setState(({ closingCount }) => ({ closingCount: closingCount + difference }));
}

/** Records that a sheet is closing, and returns the function to call once it has closed. */
export function trackClosingSheet(): () => void {
  changeClosingCount(1);
  return () => changeClosingCount(-1);
}

/** Calls `callback` as soon as no sheet is closing, and returns the function that cancels it. */
export function runAfterSheetsClose(callback: () => void): () => void {
  function runWhenIdle() {
    if (closingSheetStore.getState().closingCount > 0) return;
    unsubscribe();
    callback();
  }

  const unsubscribe = closingSheetStore.subscribe(runWhenIdle);
  runWhenIdle();
  return unsubscribe;
}
