import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { columns } from '@/components/ui/column';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/layout';
import type { FormProblem } from '@/core/editing/problems';
import type { LeagueRow } from '@/core/league/rows';
import type { Setup } from '@/core/reading/setup';
import { useIsWide } from '@/hooks/useIsWide';
import type { LeagueView } from '@/sync/view/leagueView';
import { ClosedSetup } from './ClosedSetup';
import { DeleteDialog } from './DeleteDialog';
import { Details } from './Details';
import { EditorContext, type MenuTarget, type Unfolded } from './editor';
import { EventList } from './EventList';
import { Menu } from './Menu';
import { RescaleDialog } from './RescaleDialog';
import { ScaleFields } from './ScaleFields';
import { StartFrom } from './StartFrom';
import { useDraftForm } from './useDraftForm';
import { useFinish } from './useFinish';
import { useScroller } from './useScroller';

interface Props {
  view: LeagueView;
  league: LeagueRow;
  /** The tryout as this device has it now. Without it, the form makes a new one. */
  stored?: Setup;
}

export function TryoutForm({ view, league, stored }: Props): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const form = useDraftForm(view, stored);
  const { opened, draft, isJudged, problem, edit, newId } = form;
  const finish = useFinish(view, { opened, draft, stored }, form.hasEdits);
  const { scrollRef, reveal, onContentSizeChange } = useScroller();
  const sections = useRef<Partial<Record<FormProblem['section'], View | null>>>({});
  const [menu, showMenu] = useState<MenuTarget>();
  const [unfolded, unfold] = useState<Unfolded | undefined>(() =>
    opened.events.length === 1 ? { eventId: opened.events[0]!.id } : undefined,
  );
  const editor = useMemo(
    () => ({ edit, newId, unfold, showMenu, reveal, scrollRef }),
    [edit, newId, reveal, scrollRef],
  );

  async function save(): Promise<void> {
    if (await form.submit()) finish.save();
    if (!problem) return;
    const { section, eventId, skillIndex } = problem;
    if (eventId)
      unfold({ eventId, skillIndex, shows: skillIndex === undefined ? 'card' : 'skill' });
    else reveal(sections.current[section] ?? null);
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
            onPress={finish.askToDelete}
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

  const events = (
    <View ref={(node) => void (sections.current.events = node)} collapsable={false}>
      <EventList events={draft.events} unfolded={unfolded} isJudged={isJudged} />
    </View>
  );
  const fields = (
    <View style={styles.columns}>
      <View style={styles.column}>
        <View ref={(node) => void (sections.current.details = node)} collapsable={false}>
          <Details name={draft.name} date={draft.date} isJudged={isJudged} />
        </View>
        {!stored && <StartFrom sport={league.sport} events={draft.events} />}
        {!isWide && events}
        <View ref={(node) => void (sections.current.scale = node)} collapsable={false}>
          <ScaleFields draft={draft.scale} isJudged={isJudged} />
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
        {isClosed ? <ClosedSetup setup={stored} hasEdits={form.hasEdits} /> : fields}
      </Screen>
      {!isClosed && <Menu target={menu} draft={draft} view={view} stored={stored} />}
      {finish.deletion && <DeleteDialog view={view} {...finish.deletion} />}
      {finish.rescale && <RescaleDialog view={view} {...finish.rescale} />}
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xxl },
  column: { flex: 1, gap: space.xl },
  footer: { gap: space.sm },
});
