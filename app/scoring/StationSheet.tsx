import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { AgeGroupOptions } from './AgeGroupOptions';
import type { ScorePad } from './pad/scorePad';
import { usePad } from './pad/usePad';

interface Props {
  pad: ScorePad;
  visible: boolean;
  onClose: () => void;
}

export function StationSheet({ pad, visible, onClose }: Props): ReactElement {
  return (
    <Sheet title="My station" visible={visible} onClose={onClose}>
      <Text color="muted">Only the events that you pick show and count toward your progress.</Text>
      <EventChoices pad={pad} />
      <AgeGroupOptions pad={pad} />
      <Button title="Done" onPress={onClose} />
    </Sheet>
  );
}

function EventChoices({ pad }: { pad: ScorePad }): ReactElement {
  const setup = usePad(pad, (now) => now.setup());
  const remembered = usePad(pad, (now) => now.choices().eventIds);
  const events = setup.events.filter(({ skills }) => skills.length > 0);
  const picked = events.map(({ id }) => id).filter((id) => remembered?.includes(id));
  const toggle = (id: string): void =>
    pad.setStation(picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id]);

  return (
    <>
      <Choice
        kind="checkbox"
        title="All events"
        checked={picked.length === 0}
        onPress={() => pad.setStation(undefined)}
      />
      {events.map(({ id, name, skills }) => (
        <Choice
          key={id}
          kind="checkbox"
          title={name}
          description={skills.map((skill) => skill.name).join(', ')}
          checked={picked.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </>
  );
}
