import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { columns } from '@/components/ui/column';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { idsOf, skillCount } from '@/core/editing/draft';
import type { FormProblem } from '@/core/editing/problems';
import { rescalesOf } from '@/core/editing/rescales';
import { wholeOf } from '@/core/editing/weights';
import type { LeagueRow } from '@/core/league/rows';
import { ratingsOfTryout, type LiveRating } from '@/core/reading/ratings';
import type { Setup } from '@/core/reading/setup';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsWide } from '@/hooks/useWindow';
import { useRatings } from '@/hooks/useLeague';
import type { LeagueView } from '@/sync/view/leagueView';
import { ClosedSetup } from './ClosedSetup';
import { DeleteDialog } from './DeleteDialog';
import { Details } from './Details';
import { EditorContext, type Editor, type MenuTarget, type Unfolded } from './editor';
import { EventList } from './EventList';
import { PasteForm, ShareForm } from './forms/FormActions';
import { StartFrom } from './forms/StartFrom';
import { Menu } from './Menu';
import { RescaleDialog } from './scale/RescaleDialog';
import { ScaleUndo } from './scale/ScaleUndo';
import { TryoutScale } from './scale/TryoutScale';
import { useDraftForm } from './useDraftForm';
import { useFinish } from './useFinish';
import { useScroller } from './useScroller';

interface Props {
  view: LeagueView;
  league: LeagueRow;
  /** The tryout as this device has it now. Without it, the form makes a new one. */
  stored?: Setup;
}

function ratingsIn(view: LeagueView, tryoutId: string, skillIds: readonly string[]): LiveRating[] {
  const setup = view.setup(tryoutId);
  const skills = setup?.skills.filter(({ id }) => skillIds.includes(id));
  return setup ? view.read(ratingsOfTryout, setup.tryout, skills) : [];
}

/** The toast goes with the form, since its Undo could then do nothing. */
function useOfferUndo(): Editor['offerUndo'] {
  const toast = useToast();
  const close = useRef<() => void>(null);
  useEffect(() => () => close.current?.(), []);
  return useCallback(
    (text, onPress) => {
      close.current = toast(text, 'info', { title: 'Undo', onPress });
    },
    [toast],
  );
}

export function TryoutForm({ view, league, stored }: Props): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const form = useDraftForm(view, stored);
  const { editing, isJudged, problem, edit, latest, newId } = form;
  const { opened, draft } = editing;
  const tryoutId = draft.id;
  const rescales = useAnswer(view, rescalesOf, editing);
  // The questions count them, so they are loaded ahead.
  useRatings(view, ...(stored ? [tryoutId] : []));
  const offerUndo = useOfferUndo();
  const { scrollRef, reveal, onContentSizeChange } = useScroller();
  const sections = useRef<Partial<Record<FormProblem['section'], View | null>>>({});
  const [menu, showMenu] = useState<MenuTarget>();
  const [unfolded, unfold] = useState<Unfolded | undefined>(() =>
    opened.events.length === 1 ? { eventId: opened.events[0]!.id } : undefined,
  );
  const editor = useMemo(
    (): Editor => ({
      ...{ view, tryoutId, edit, latest, newId, offerUndo, unfold, showMenu, reveal, scrollRef },
      ratingsOf: (skillIds) => ratingsIn(view, tryoutId, skillIds),
    }),
    [view, tryoutId, edit, latest, newId, offerUndo, reveal, scrollRef],
  );
  const finish = useFinish(editor, form.hasEdits, form.forget);

  async function save(): Promise<void> {
    const found = await form.judge();
    if (!found) return finish.save();
    const { section, eventId, skillIndex, skillId } = found;
    if (!eventId) return reveal(sections.current[section] ?? null);
    unfold({ eventId, skillIndex, shows: skillIndex === undefined ? 'card' : 'skill' });
    if (skillId) showMenu({ eventId, skillId });
  }

  const isClosed = stored?.tryout.status === 'closed';
  const header = (
    <Header
      title={!stored ? 'New tryout' : isClosed ? 'Tryout set-up' : 'Edit tryout'}
      subtitle={league.name}
      word="Set-up"
      size="compact"
      onBack={navigation.goBack}
      actions={
        stored && (
          <IconButton
            icon="trash-2"
            label="Delete tryout"
            color="white"
            onPress={() => finish.ask('delete')}
          />
        )
      }
    />
  );
  const footer = isClosed ? (
    <Button title="Reopen to edit" variant="quiet" icon="unlock" onPress={finish.reopen} />
  ) : (
    <>
      <ErrorBox message={isJudged ? problem?.message : undefined} />
      <Button title="Save" onPress={save} />
    </>
  );

  const isEmpty = skillCount(draft.events) === 0;
  const events = (
    <View ref={(node) => void (sections.current.events = node)} collapsable={false}>
      <EventList events={draft.events} whole={wholeOf(draft)} {...{ unfolded, isJudged }} />
      <View style={styles.links}>
        {stored && <PasteForm isEmpty={isEmpty} mayReplace={stored.tryout.status === 'draft'} />}
        {!isEmpty && <ShareForm />}
      </View>
    </View>
  );
  const fields = (
    <View style={styles.columns}>
      <View style={styles.column}>
        <View ref={(node) => void (sections.current.details = node)} collapsable={false}>
          <Details name={draft.name} date={draft.date} isJudged={isJudged} />
        </View>
        {!stored && <StartFrom sport={league.sport} blank={opened} />}
        {!isWide && events}
        <View ref={(node) => void (sections.current.scale = node)} collapsable={false}>
          <TryoutScale draft={draft} rescale={rescales.find(({ row }) => row.id === tryoutId)}>
            {stored && <ScaleUndo row={stored.tryout} />}
          </TryoutScale>
        </View>
      </View>
      {isWide && <View style={styles.column}>{events}</View>}
    </View>
  );

  return (
    <EditorContext value={editor}>
      <Screen
        header={header}
        banner={<SyncBanner />}
        footer={<View style={[columns.readable, styles.footer]}>{footer}</View>}
        wide={isWide && !isClosed}
        scrollRef={scrollRef}
        onContentSizeChange={onContentSizeChange}
      >
        {isClosed ? (
          <ClosedSetup setup={stored} opened={opened} hasEdits={form.hasEdits} />
        ) : (
          fields
        )}
      </Screen>
      {!isClosed && <Menu target={menu} {...{ editing, stored, rescales, problem }} />}
      {finish.question === 'delete' && stored && (
        <DeleteDialog
          kind="tryout"
          name={stored.tryout.name}
          stored={stored}
          skillIds={idsOf(stored.skills)}
          onConfirm={(ratings) => finish.deleteTryout(ratings.length)}
          onCancel={() => finish.ask(undefined)}
        />
      )}
      {finish.question === 'rescale' && rescales.length > 0 && (
        <RescaleDialog
          rescales={rescales}
          onConfirm={finish.saveWith}
          onCancel={() => finish.ask(undefined)}
        />
      )}
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xxl },
  column: { flex: 1, gap: space.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  footer: { gap: space.sm },
});
