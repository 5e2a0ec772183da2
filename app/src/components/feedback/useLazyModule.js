import { useEffect, useState } from 'react';

const modules = new Map();

/**
 * Fetches a part of the app on first use, and answers like a read, so that `Loaded` can draw its states.
 * `load` is a function, made once, that calls `import()`. Unlike React.lazy, a fetch that failed can be tried again.
 */
export function useLazyModule(load) {
  const [result, setResult] = useState({ data: modules.get(load) });

  useEffect(() => {
    if (result.data || result.error) return;
    load().then(
      (data) => {
        modules.set(load, data);
        setResult({ data });
      },
      (error) => setResult({ error: error.name === 'AsyncRequireError' ? { code: 'offline' } : error }),
    );
  }, [load, result]);

  return { ...result, refetch: () => setResult({}) };
}
