import { useEffect, useEffectEvent, useState } from 'react';

import { useDebouncedValue } from '@/lib/hooks/use-debounced-value';
import { parsePositions } from '@/lib/zones/coordinates';

import { useFitView } from './fit-view';

/**
 * An `onInput` handler that moves the map to `coordinates` after a pause in typing. An edit on the
 * map changes `coordinates` too, but fires no input event, so the map stays under the pointer.
 */
export function useFitOnInput(coordinates: string): () => void {
  const fitView = useFitView();
  const [inputCount, setInputCount] = useState(0);
  const debouncedInputCount = useDebouncedValue(inputCount);
  const fitCoordinates = useEffectEvent(() => fitView(parsePositions(coordinates)));

  useEffect(() => {
    if (debouncedInputCount > 0) {
      fitCoordinates();
    }
  }, [debouncedInputCount]);

  return () => setInputCount(count => count + 1);
}
