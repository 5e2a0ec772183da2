import { useContext } from 'react';
import { Loaded, OutdatedNotice } from '../feedback/Loaded';
import { Screen } from './Screen';
import { ScreenContext } from './ScreenContext';

/** For a screen whose header or footer needs the record: `children(data)` returns the whole Screen. */
export function LoadedScreen({ query, children, ...placeholder }) {
  const context = useContext(ScreenContext);
  if (query.error || query.data === undefined) {
    return (
      <Screen {...placeholder}>
        <Loaded query={query} />
      </Screen>
    );
  }
  const strip = (
    <>
      {context.strip}
      <OutdatedNotice query={query} />
    </>
  );
  return <ScreenContext value={{ ...context, strip }}>{children(query.data)}</ScreenContext>;
}
