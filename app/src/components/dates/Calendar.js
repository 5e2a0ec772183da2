import { Loaded } from '../feedback/Loaded';
import { useLazyModule } from '../feedback/useLazyModule';

const loadCalendar = () => import('./MonthCalendar');

/** A month to pick from, with `from` (and up to `to`) marked. Its library is fetched on first use. */
export function Calendar(selection) {
  return <Loaded query={useLazyModule(loadCalendar)}>{({ MonthCalendar }) => <MonthCalendar {...selection} />}</Loaded>;
}
