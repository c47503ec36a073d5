import type { ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScoringStore } from '../scoring/store/store';

const SWITCHES = [
  {
    name: 'ownRatingsOnly',
    title: 'Coaches see only their own ratings',
    description:
      'You still see everything. A phone with no signal follows once it has one. Turn this off to share the results.',
  },
  {
    name: 'scoreByBib',
    title: 'Score by bib',
    description:
      'Leaves names off the scoring screens, against favouritism. They are no secret: Check-in and the roster still show them.',
  },
] as const;

export function PrivacySwitches({ scoring }: { scoring: ScoringStore }): ReactElement[] {
  const tryout = useAnswer(scoring, (now) => now.setup.tryout);
  const submit = useSubmit(scoring.view.id);
  return SWITCHES.map(({ name, ...words }) => (
    <Choice
      key={name}
      {...words}
      kind="checkbox"
      checked={!!tryout[name]}
      onPress={() =>
        submit([
          { entity: 'tryout', op: 'upsert', payload: { id: tryout.id, [name]: !tryout[name] } },
        ])
      }
    />
  ));
}
