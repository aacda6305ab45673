import { messageOf } from '@puzzle-book/engine/core/errors';
import { useEffect, useState } from 'react';

/** What `load` gives, once it has. It is called again when it is another function. */
export function useLoaded<Value>(load: () => Promise<Value>): { value?: Value; fault?: string } {
  const [loaded, setLoaded] = useState<{ value?: Value; fault?: string }>({});
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setLoaded({ value }),
      (error: unknown) => wanted && setLoaded({ fault: messageOf(error) }),
    );
    return () => void (wanted = false);
  }, [load]);
  return loaded;
}
