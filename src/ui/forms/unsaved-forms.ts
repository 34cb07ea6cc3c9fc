import { useEffect } from 'react';

let unsavedFormCount = 0;

/** True while a mounted form holds values that a reload would lose. */
export function hasUnsavedForm(): boolean {
  return unsavedFormCount > 0;
}

export function useTrackUnsavedForm(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) {
      return;
    }
    unsavedFormCount += 1;
    return () => {
      unsavedFormCount -= 1;
    };
  }, [isUnsaved]);
}
