import { useState, type ReactNode } from 'react';
import { Button } from './Button';

/** A long list is drawn a part at a time. Returns how many rows to draw, and the button that adds to them. */
export function useShowMore(count: number, atFirst: number): [number, ReactNode] {
  const [limit, setLimit] = useState(atFirst);
  const button = <Button label="Show more" onPress={() => setLimit(limit + 3 * atFirst)} />;
  return [limit, count > limit ? button : null];
}
