import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { LIMITS } from '@/core/fields/limits';
import { lookUp, type UnknownBib } from '@/core/scoring/lookUp';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { addWalkUp } from '../store/ratings';
import type { ScoringStore } from '../store/store';

interface Props {
  scoring: ScoringStore;
  unknown: UnknownBib;
  onAdd: (athleteId: string) => void;
}

type Details = Partial<Record<'ageGroup' | 'firstName' | 'lastName', string>>;

function useAddWalkUp({ scoring, unknown, onAdd }: Props): (details: Details) => void {
  const client = useClient();
  const submit = useSubmit(scoring.view.id);
  const toast = useToast();
  return (details) => {
    const child = { id: client.newId(), bib: unknown.bib, ...details };
    if (!addWalkUp(scoring, submit, child)) return;
    onAdd(child.id);
    toast(`#${child.bib} is added as a new athlete. Undo takes that back.`);
  };
}

/** One press adds a child who is not on the list, unless their age group has to be asked. */
export function WalkUpOffer(
  props: Props & { onMore: (unknown: UnknownBib) => void },
): ReactElement {
  const { bib, ageGroups } = props.unknown;
  const add = useAddWalkUp(props);
  const askMore = (): void => props.onMore(props.unknown);
  const mustAsk = ageGroups.length > 1;

  return (
    <View style={styles.line}>
      <LinkButton
        icon="user-plus"
        title={`Add #${bib} as a new athlete`}
        onPress={mustAsk ? askMore : () => add({ ageGroup: ageGroups[0]?.name })}
        style={styles.fill}
      />
      {!mustAsk && <LinkButton title="With a name" onPress={askMore} />}
    </View>
  );
}

export function WalkUpForm(props: Props): ReactElement {
  useTouchGuard();
  const { bib, ageGroups } = props.unknown;
  const add = useAddWalkUp(props);
  const [ageGroup, setAgeGroup] = useState(ageGroups.length === 1 ? ageGroups[0]!.name : undefined);
  const [first, setFirst] = useState('');
  const [last, setLast] = useState('');
  const [firstName, lastName] = [first.trim(), last.trim()];
  const isReady =
    (!!ageGroup || ageGroups.length === 0) &&
    Math.max(firstName.length, lastName.length) <= LIMITS.name;
  const name = {
    placeholder: 'Optional',
    limit: LIMITS.name,
    autoCapitalize: 'words',
    autoCorrect: false,
    style: styles.fill,
  } as const;

  return (
    <>
      {ageGroups.length > 0 && (
        <>
          <Text variant="smallStrong">Which age group?</Text>
          <OptionGroup label="Age group">
            {ageGroups.map((group) => (
              <Option
                key={group.key}
                title={group.name}
                checked={group.name === ageGroup}
                onPress={() => setAgeGroup(group.name)}
              />
            ))}
          </OptionGroup>
        </>
      )}
      <View style={styles.line}>
        <Field label="First name" {...name} value={first} onChangeText={setFirst} />
        <Field label="Last name" {...name} value={last} onChangeText={setLast} />
      </View>
      <Text variant="small" color="muted">
        The league’s owner can name them later, or match them to someone on the roster.
      </Text>
      <Button
        title={`Add #${bib}`}
        variant="orange"
        disabled={!isReady}
        onPress={() =>
          add({ ageGroup, firstName: firstName || undefined, lastName: lastName || undefined })
        }
      />
    </>
  );
}

/** For a list's search: offers to add a bib that nobody has. */
export function RateWalkUp({
  query,
  ...props
}: Omit<Props, 'unknown'> & { query: string }): ReactElement | null {
  const isOpen = useAnswer(props.scoring, (now) => now.setup.tryout.status === 'open');
  const [asked, setAsked] = useState<UnknownBib>();
  const unknown = useAnswer(props.scoring, (now) => lookUp(now, query).unknown);
  if (!unknown || !isOpen) return null;

  function onAdd(athleteId: string): void {
    setAsked(undefined);
    props.onAdd(athleteId);
  }

  return (
    <>
      <WalkUpOffer {...props} unknown={unknown} onMore={setAsked} />
      {asked && (
        <Sheet title={`New athlete #${asked.bib}`} onClose={() => setAsked(undefined)}>
          <WalkUpForm scoring={props.scoring} unknown={asked} onAdd={onAdd} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
});
