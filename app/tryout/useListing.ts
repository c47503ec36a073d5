import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { keepLast } from '../scoring/pad/keepLast';
import type { ScorePad } from '../scoring/pad/scorePad';
import { usePad } from '../scoring/pad/usePad';
import { listingOf, type Filter, type Listing } from './listing';

/** Keeps the last listing while the screen is out of sight, so that a rating costs nothing here. */
function listingReader(pad: ScorePad): (filter: Filter, isInSight: boolean) => Listing {
  const list = keepLast((filter: Filter, ..._inputs: unknown[]) => listingOf(pad, filter));
  let last: Listing | undefined;
  return (filter, isInSight) => {
    if (isInSight || !last) {
      last = list(filter, pad.view.revision, pad.station(), pad.athletes(), pad.sort());
    }
    return last;
  };
}

export function useListing(pad: ScorePad, filter: Filter): Listing {
  const isFocused = useIsFocused();
  const read = useMemo(() => listingReader(pad), [pad]);
  return usePad(pad, () => read(filter, isFocused));
}
