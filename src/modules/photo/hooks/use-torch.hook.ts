import { useState } from 'react';

/** A flow owns the torch, so that it stays on from the scanner through every photo and retake. */
export function useTorch() {
  const [isOn, setIsOn] = useState(false);
  return { isOn, setIsOn };
}

export type Torch = ReturnType<typeof useTorch>;
