import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { useAnswer } from '@/hooks/useAnswer';
import { AgeGroupOptions, useHasAgeGroups } from './AgeGroupOptions';
import { setStation } from './store/place';
import type { ScoringState, ScoringStore } from './store/store';

const OpenContext = createContext<(() => void) | undefined>(undefined);

const hasSeveralEvents = ({ station }: ScoringState): boolean =>
  !station.isEverything || station.events.length > 1;

interface Props {
  scoring: ScoringStore;
  onAgeGroup?: () => void;
  children: ReactNode;
}

/** Holds the sheet for a whole screen, since turning the phone moves the button that opens it. */
export function WithStationSheet({ scoring, onAgeGroup, children }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasAgeGroups = useHasAgeGroups(scoring);
  const hasEvents = useAnswer(scoring, hasSeveralEvents);
  const close = (): void => setIsOpen(false);
  return (
    <OpenContext value={hasAgeGroups || hasEvents ? () => setIsOpen(true) : undefined}>
      {children}
      <Sheet title="My station" visible={isOpen} onClose={close}>
        {hasAgeGroups && <SectionLabel title="Which age group?" />}
        <AgeGroupOptions scoring={scoring} onChange={onAgeGroup} />
        {hasEvents && <EventChoices scoring={scoring} />}
        <Button title="Done" onPress={close} />
      </Sheet>
    </OpenContext>
  );
}

/** Returns nothing while there is only one event and one age group to choose. */
export function useOpenStation(): (() => void) | undefined {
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
      <SectionLabel title="Which events do you rate?" />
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
