import { useDeferredValue, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { webSpeed } from '@/components/ui/web';
import { useOutOfTabOrder } from '@/device/useOutOfTabOrder';
import { useAnswer } from '@/hooks/useAnswer';
import { afterPaint } from '@/sync/view/queries';
import { isInFront, PAGES, WHO_IS_ON } from '../store/pages';
import type { PickAthlete, ScoringStore } from '../store/store';

interface Props {
  scoring: ScoringStore;
  children: (shows: PickAthlete) => ReactNode;
}

/** Draws something for whoever is up and, ready but unseen behind it, for those on either side. */
export function Pages({ scoring, children }: Props): ReactElement {
  // The pages behind are first drawn in the background, where a tap can interrupt them.
  const drawsAll = useDeferredValue(true, false);
  return (
    <View style={[styles.pages, webSpeed.stacked]}>
      {PAGES.map((page) => (
        <Page key={page} {...{ scoring, page, drawsAll }}>
          {children(WHO_IS_ON[page]!)}
        </Page>
      ))}
    </View>
  );
}

const wasInFront = afterPaint(isInFront);

interface PageProps {
  scoring: ScoringStore;
  page: number;
  drawsAll: boolean;
  children: ReactNode;
}

function Page({ scoring, page, drawsAll, children }: PageProps): ReactElement {
  const isBehind = !useAnswer(scoring, isInFront, page);
  const view = useRef<View>(null);
  useOutOfTabOrder(view, !useAnswer(scoring, wasInFront, page));
  return (
    <View
      ref={view}
      testID={isBehind ? 'page-behind' : undefined}
      aria-hidden={isBehind}
      collapsable={false}
      style={[webSpeed.stacked, webSpeed.keptPainted, isBehind && styles.behind]}
    >
      {(drawsAll || !isBehind) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { overflow: 'hidden' },
  // Hidden in any other way, a page would be laid out or painted afresh when it came to the front.
  behind: {
    position: 'absolute',
    top: 0,
    width: '100%',
    opacity: 0,
    // In a browser, `pointerEvents` would restyle every chip. The front page covers this one whole.
    ...Platform.select({ web: { zIndex: -1 }, default: { pointerEvents: 'none' } }),
  },
});
