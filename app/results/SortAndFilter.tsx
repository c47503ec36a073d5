import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Option, OptionGroup } from '@/components/ui/Option';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Setup } from '@/core/reading/setup';
import { eventColumn } from '@/core/results/columns';
import type { Arrangement } from './arrangement';

interface Props {
  setup: Setup;
  arrangement: Arrangement;
  onChange: (arrangement: Arrangement) => void;
}

export function SortAndFilter({ setup, arrangement, onChange }: Props): ReactElement {
  const { sortId, chosen } = arrangement;
  const sortOption = (id: string | undefined, title: string, label?: string): ReactElement => (
    <Option
      key={id}
      {...{ title, label }}
      checked={id === sortId}
      onPress={() => onChange({ sortId: id, chosen })}
    />
  );

  return (
    <>
      {setup.skills
        .filter(({ skillKind }) => skillKind === 'choice')
        .map(({ id, name, choices }) => (
          <View key={id}>
            <SectionLabel title={name} />
            <OptionGroup label={name}>
              {[{ value: undefined, label: 'Any' }, ...choices].map(({ value, label }) => (
                <Option
                  key={String(value)}
                  title={label}
                  checked={chosen[id] === value}
                  onPress={() => onChange({ sortId, chosen: { ...chosen, [id]: value } })}
                />
              ))}
            </OptionGroup>
          </View>
        ))}
      <SectionLabel title="Sort by" />
      <OptionGroup label="Sort by">{sortOption(undefined, 'Rank')}</OptionGroup>
      {setup.events.map((event) => {
        const skills = event.skills.filter(({ skillKind }) => skillKind !== 'choice');
        return (
          skills.length > 0 && (
            <View key={event.id}>
              <Text variant="smallStrong" color="muted">
                {event.name}
              </Text>
              <OptionGroup label={`Sort by ${event.name}`}>
                {eventColumn(setup, event) &&
                  sortOption(event.id, 'Whole event', `${event.name}: Whole event`)}
                {skills.map(({ id, name }) => sortOption(id, name, `${event.name}: ${name}`))}
              </OptionGroup>
            </View>
          )
        );
      })}
    </>
  );
}
