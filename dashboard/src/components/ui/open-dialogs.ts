import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenDialogCount = create<number>(() => 0);

/** Counts the calling component as an open dialog for as long as it is mounted. */
export function useRegisterOpenDialog(): void {
  useEffect(() => {
    useOpenDialogCount.setState(count => count + 1);
    return () => useOpenDialogCount.setState(count => count - 1);
  }, []);
}

export function useIsDialogOpen(): boolean {
  return useOpenDialogCount(count => count > 0);
}
