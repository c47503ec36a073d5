import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAnswer } from '@/hooks/useAnswer';
import { AgeGroupOptions } from './AgeGroupOptions';
import { enterLineup, setStation } from './store/place';
import type { ScoringStore } from './store/store';

const OpenContext = createContext<() => void>(null!);

interface Props {
  scoring: ScoringStore;
  children: ReactNode;
}

/** Holds the sheet for a whole screen, since turning the phone moves the button that opens it. */
export function WithStationSheet({ scoring, children }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <OpenContext value={() => setIsOpen(true)}>
      {children}
      <Sheet title="My station" visible={isOpen} onClose={close}>
        <Text color="muted">
          Only the events that you pick show and count toward your progress.
        </Text>
        <EventChoices scoring={scoring} />
        <AgeGroupOptions scoring={scoring} onChange={() => enterLineup(scoring)} />
        <Button title="Done" onPress={close} />
      </Sheet>
    </OpenContext>
  );
}

export function useOpenStation(): () => void {
  return useContext(OpenContext);
}

function EventChoices({ scoring }: { scoring: ScoringStore }): ReactElement {
  const setup = useAnswer(scoring, (now) => now.setup);
  const remembered = useAnswer(scoring, (now) => now.choices.eventIds);
  const events = setup.events.filter(({ skills }) => skills.length > 0);
  const picked = events.map(({ id }) => id).filter((id) => remembered?.includes(id));
  const pick = (id: string): void =>
    setStation(
      scoring,
      picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id],
    );

  return (
    <>
      <Choice
        kind="checkbox"
        title="All events"
        checked={picked.length === 0}
        onPress={() => setStation(scoring, undefined)}
      />
      {events.map(({ id, name, skills }) => (
        <Choice
          key={id}
          kind="checkbox"
          title={name}
          description={skills.map((skill) => skill.name).join(', ')}
          checked={picked.includes(id)}
          onPress={() => pick(id)}
        />
      ))}
    </>
  );
}
